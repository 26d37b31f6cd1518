import type {Language} from '../text/languages';
import en from './en';

export type Messages = typeof en;

/** Each language's strings, loaded on demand so that a kiosk starts with one. */
export const loadMessages: Record<Language, () => Promise<{default: object}>> =
  {
    en: async () => ({default: en}),
    sv: () => import('./sv'),
    nb: () => import('./nb'),
    da: () => import('./da'),
    fi: () => import('./fi'),
    de: () => import('./de'),
    fr: () => import('./fr'),
    es: () => import('./es'),
  };
