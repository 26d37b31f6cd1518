import deburr from 'lodash/deburr';

const PLAIN = /^[ -_a-z]*$/;
const APOSTROPHES = /[`´ʹʻʼʽʾʿˈ‘’‛′＇]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

// Accents, optional vowel signs in Hebrew and Arabic, and invisible characters.
// Other marks stay: in Hindi or Japanese they tell one name from another.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;

/** Letters that neither decompose nor are known to `deburr`. */
const RARE_LETTERS: Record<string, string> = {
  ς: 'σ',
  ə: 'e',
  ǝ: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ƙ: 'k',
  ǥ: 'g',
};
const RARE = new RegExp(`[${Object.keys(RARE_LETTERS).join('')}]`, 'g');

/** Keeps accented letters whole, gives apostrophes and dashes one shape, and drops what nobody sees. */
export function compose(text: string): string {
  return text
    .normalize('NFC')
    .replace(APOSTROPHES, "'")
    .replace(DASHES, '-')
    .replace(IGNORED, '');
}

/** Lower case, without accents, and with letters such as ø, ł and ß in a–z. */
export function fold(text: string): string {
  if (PLAIN.test(text)) {
    return text.toLowerCase();
  }
  const bare = compose(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '');
  return deburr(bare).replace(RARE, (letter) => RARE_LETTERS[letter] ?? letter);
}
