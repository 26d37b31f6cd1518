import * as z from 'zod';
import type {Endpoints} from './endpoint';
import {dateTime, language} from './fields';

const about = z.object({
  product: z.literal('office-reception'),
  version: z.string(),
  serverTime: dateTime,
  /** `null` until the server is set up. */
  organisation: z
    .object({
      name: z.string(),
      defaultLanguage: language,
      languages: z.array(language),
    })
    .nullable(),
  canMail: z.boolean(),
  sentryDsn: z.string().nullable(),
});
export type About = z.infer<typeof about>;

export const serverApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    callers: 'anyone',
    response: z.object({status: z.literal('ok')}),
  },
  about: {
    method: 'GET',
    path: '/about',
    summary: 'What the app needs before anyone has signed in',
    callers: 'anyone',
    response: about,
  },
} as const satisfies Endpoints;
