import type {Reading} from './query';
import {spellings, tidyGaps, withoutGaps} from './words';

export interface TextPart {
  text: string;
  matched: boolean;
}

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const CHARACTER = /[^]\p{M}*/gu;

const runTogether = (text: string): string[] =>
  spellings(text).map((spelling) => withoutGaps(tidyGaps(spelling)));

const startsAny = (texts: string[], word: string): boolean =>
  texts.some((text) => text.startsWith(word));

/** Spares most words their folding: a letter of a–z stays first in every spelling. */
function mayStart(text: string, words: string[]): boolean {
  const initial = /^[a-z]/i.exec(text)?.[0].toLowerCase();
  return !initial || startsAny(words, initial);
}

/** How much of the text the word covers, in whole characters. */
function coveredBy(word: string, text: string): number {
  let covered = '';
  for (const character of text.match(CHARACTER) ?? []) {
    covered += character;
    if (startsAny(runTogether(covered), word)) {
      break;
    }
  }
  return covered.length;
}

/** Cuts a first name, last name or department into the parts that were typed and the rest. */
export function markMatches(text: string, readings: Reading[]): TextPart[] {
  const words = readings.flatMap((reading) => reading.words);
  const parts: TextPart[] = [];
  let done = 0;
  const cut = (end: number, matched: boolean): void => {
    if (end > done) {
      parts.push({text: text.slice(done, end), matched});
      done = end;
    }
  };
  for (const {index: start} of text.matchAll(WORD)) {
    const rest = text.slice(start);
    if (!mayStart(rest, words)) {
      continue;
    }
    const terms = runTogether(rest);
    const lengths = words
      .filter((typed) => startsAny(terms, typed))
      .map((typed) => coveredBy(typed, rest));
    if (lengths.length > 0) {
      cut(start, false);
      cut(start + Math.max(...lengths), true);
    }
  }
  cut(text.length, false);
  return parts;
}
