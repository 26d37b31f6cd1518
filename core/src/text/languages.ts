export const LANGUAGES = [
  'en',
  'sv',
  'nb',
  'da',
  'fi',
  'de',
  'fr',
  'es',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  sv: 'Svenska',
  nb: 'Norsk',
  da: 'Dansk',
  fi: 'Suomi',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

export type Translations = Partial<Record<Language, string>>;

/** The reader's language, else the default language, else any text there is. */
export function pickText(
  texts: Translations,
  language: Language,
  defaultLanguage: Language,
): string {
  return (
    texts[language] ||
    texts[defaultLanguage] ||
    Object.values(texts).find(Boolean) ||
    ''
  );
}
