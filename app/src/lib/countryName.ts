import {countries} from 'moment-timezone/data/meta/latest.json';

const NAMES: Record<string, {name: string} | undefined> = countries;

/** In English only: Hermes has no Intl.DisplayNames. */
export function countryName(code: string, _language: string): string {
  return NAMES[code]?.name ?? code;
}
