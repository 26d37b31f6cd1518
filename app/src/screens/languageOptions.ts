import {LANGUAGE_NAMES, type Language} from '@reception/core/text/languages';
import type {Option} from 'components/OptionPill';

export function languageOptions(
  languages: readonly Language[],
): Option<Language>[] {
  return languages.map((value) => ({value, label: LANGUAGE_NAMES[value]}));
}
