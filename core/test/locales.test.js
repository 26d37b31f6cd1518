import {describe, expect, test} from 'vitest';
import {loadMessages} from '../src/locales/catalogue';
import {LANGUAGES} from '../src/text/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

async function textsOf(language) {
  return new Map(flatten((await loadMessages[language]()).default));
}

function placeholdersOf(text) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const english = await textsOf('en');

/** i18next shows English for a count whose plural form the language lacks. */
function keysNeededIn(language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    [...english.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
        : key,
    ),
  );
}

function englishFor(key) {
  return english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other'));
}

describe.each(LANGUAGES)('the texts in %s', async (language) => {
  const texts = await textsOf(language);
  const keysWhere = (isWrong) =>
    [...texts].filter(([key, text]) => isWrong(text, key)).map(([key]) => key);

  test('have every key and plural form, and no others', () => {
    const needed = keysNeededIn(language);

    expect({
      missing: [...needed].filter((key) => !texts.get(key)?.trim()),
      extra: [...texts.keys()].filter((key) => !needed.has(key)),
    }).toEqual({missing: [], extra: []});
  });

  test('have the placeholders of the English text, and no others', () => {
    for (const [key, text] of texts) {
      expect
        .soft(placeholdersOf(text), key)
        .toEqual(placeholdersOf(englishFor(key) ?? text));
    }
  });

  test('have no half-written placeholder', () => {
    expect(
      keysWhere((text) => /[{}]/.test(text.replace(/\{\{\w+\}\}/g, ''))),
    ).toEqual([]);
  });
});
