import {compose, fold} from './fold';

const UMLAUTS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};
const UMLAUT = /[äöüøå]/g;
const SIMPLE_WORDS = /^[a-z]+(?: [a-z]+)*$/;
const GAPS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Leaves words with one space between them: every other run of characters is a gap. */
export function tidyGaps(text: string): string {
  return SIMPLE_WORDS.test(text) ? text : text.replace(GAPS, ' ').trim();
}

export function withoutApostrophes(text: string): string {
  return text.replace(/'/g, '');
}

export function withoutGaps(text: string): string {
  return text.replace(/ /g, '');
}

/** Folded text, and for a name such as Müller also its other spelling: muller, mueller. */
export function spellings(text: string): string[] {
  const lower = text.toLowerCase();
  if (SIMPLE_WORDS.test(lower)) {
    return [lower];
  }
  const plain = fold(text);
  const composed = compose(lower);
  const spelledOut = composed.replace(
    UMLAUT,
    (letter) => UMLAUTS[letter] ?? letter,
  );
  return spelledOut === composed ? [plain] : [plain, fold(spelledOut)];
}

/**
 * What a typed word may be the start of: the text from each word on, run together.
 * "van der Berg" gives vanderberg, derberg and berg.
 */
export function termsOf(spelling: string): string[] {
  return tidyGaps(spelling)
    .split(' ')
    .map((_, at, words) => words.slice(at).join(''));
}
