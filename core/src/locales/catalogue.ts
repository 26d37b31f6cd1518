import type {Language} from '../text/languages';
import en from './en.json';

export type Messages = typeof en;

/** Each language's strings, loaded on demand so that a kiosk starts with one. */
export const loadMessages: Record<Language, () => Promise<{default: object}>> =
  {
    en: async () => ({default: en}),
    sv: () => import('./sv.json'),
    nb: () => import('./nb.json'),
    da: () => import('./da.json'),
    fi: () => import('./fi.json'),
    de: () => import('./de.json'),
    fr: () => import('./fr.json'),
    es: () => import('./es.json'),
  };
