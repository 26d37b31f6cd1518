import memoize from 'lodash/memoize';
import type {Reading} from './query';
import {spellings, tidyGaps, withoutGaps} from './words';

export interface TextPart {
  text: string;
  matched: boolean;
}

interface Character {
  length: number;
  isInWord: boolean;
  /** Folded, and with an umlaut spelled out. A gap is empty in both. */
  plain: string;
  spelledOut: string;
}

const CHARACTER = /[^]\p{M}*/gu;
const IN_WORD = /^[\p{L}\p{N}\p{M}]/u;

// Folding is slow, and a directory has few different characters.
const readCharacter = memoize((text: string): Character => {
  const [plain = '', spelledOut = plain] = spellings(text).map((spelling) =>
    withoutGaps(tidyGaps(spelling)),
  );
  return {length: text.length, isInWord: IN_WORD.test(text), plain, spelledOut};
});

/** How much of the text the word covers, in whole characters: 0 unless it starts the text. */
function coveredBy(word: string, characters: Character[]): number {
  let plain = '';
  let spelledOut = '';
  let covered = 0;
  for (const character of characters) {
    plain += character.plain;
    spelledOut += character.spelledOut;
    covered += character.length;
    if (plain.startsWith(word) || spelledOut.startsWith(word)) {
      return covered;
    }
    if (!word.startsWith(plain) && !word.startsWith(spelledOut)) {
      break;
    }
  }
  return 0;
}

function longestMatch(readings: Reading[], characters: Character[]): number {
  let longest = 0;
  for (const {words} of readings) {
    for (const word of words) {
      longest = Math.max(longest, coveredBy(word, characters));
    }
  }
  return longest;
}

/** Cuts a first name, last name or department into the parts that were typed and the rest. */
export function markMatches(text: string, readings: Reading[]): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  const cut = (end: number, matched: boolean): void => {
    if (end > done) {
      parts.push({text: text.slice(done, end), matched});
      done = end;
    }
  };
  const characters = (text.match(CHARACTER) ?? []).map((character) =>
    readCharacter(character),
  );
  let start = 0;
  characters.forEach(({isInWord, length}, at) => {
    const covered =
      isInWord && !characters[at - 1]?.isInWord
        ? longestMatch(readings, characters.slice(at))
        : 0;
    if (covered > 0) {
      cut(start, false);
      cut(start + covered, true);
    }
    start += length;
  });
  cut(text.length, false);
  return parts;
}
