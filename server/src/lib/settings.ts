import {resolve} from 'node:path';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import * as z from 'zod';
import {UsageError} from './apiError';

const url = (...schemes: string[]): z.ZodURL =>
  z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be a URL that starts with ${schemes.join(':// or ')}://`,
  });

const PORT_RULE = 'must be a port from 0 to 65535';

const variables = z.object({
  RECEPTION_HOST: z.string().default('127.0.0.1'),
  RECEPTION_PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8080),
  RECEPTION_PUBLIC_URL: url('https', 'http')
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path after the host name')
    .optional(),
  RECEPTION_DATA_DIR: z.string().default('./data'),
  RECEPTION_DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  RECEPTION_SECRET: z.string().min(16, 'needs 16 characters').optional(),
  RECEPTION_SETUP_TOKEN: z.string().max(200, 'is too long').optional(),
  RECEPTION_TRUST_PROXY: z
    .string()
    .refine((list) => !/\/0\b/.test(list), 'must not trust every address')
    .transform((list) => list.split(/[\s,]+/))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'must list IP addresses or ranges',
        }),
      ),
    )
    .optional(),
  RECEPTION_SMTP_URL: url('smtp', 'smtps').optional(),
  RECEPTION_MAIL_FROM: z.string().includes('@', 'needs an address').optional(),
  RECEPTION_SMS_URL: url('https', 'http')
    .regex(/^[^#]*$/, 'must have %23 in place of #')
    .optional(),
  RECEPTION_SMS_BODY: z.string().optional(),
  RECEPTION_SMS_HEADERS: z.string().optional(),
  RECEPTION_SIP_URI: z
    .string()
    .regex(/^sip:[^@\s]+@\S+$/, 'must look like sip:user@exchange')
    .optional(),
  RECEPTION_SIP_PASSWORD: z.string().optional(),
  RECEPTION_SENTRY_DSN: url('https', 'http').optional(),
});

type Variable = keyof typeof variables.shape;

const NEEDS: [Variable, Variable][] = [
  ['RECEPTION_SMTP_URL', 'RECEPTION_MAIL_FROM'],
  ['RECEPTION_SMTP_URL', 'RECEPTION_PUBLIC_URL'],
  ['RECEPTION_SMS_URL', 'RECEPTION_PUBLIC_URL'],
  ['RECEPTION_SMS_BODY', 'RECEPTION_SMS_URL'],
  ['RECEPTION_SIP_PASSWORD', 'RECEPTION_SIP_URI'],
  ['RECEPTION_DATABASE_URL', 'RECEPTION_SECRET'],
];

export interface Settings {
  host: string;
  port: number;
  /** Without a trailing slash. */
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  secret?: string;
  setupToken?: string;
  trustProxy?: string[];
  smtp?: {url: string; from: string};
  /** Templates, as written; the SMS sender checks them at start. */
  sms?: {url: string; body?: string; headers?: string};
  sip?: {uri: string; password?: string};
  sentryDsn?: string;
}

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const parsed = variables.safeParse(
    pickBy(mapValues(environment, (value) => value?.trim())),
  );
  const set = parsed.data;
  const problems = set
    ? NEEDS.filter(([name, needed]) => set[name] && !set[needed]).map(
        ([name, needed]) => `${needed} is required with ${name}`,
      )
    : parsed.error.issues.map(
        ({path, message}) => `${String(path[0])} ${message}`,
      );
  if (!set || problems.length > 0) {
    throw new UsageError(problems.join('\n'));
  }

  return {
    host: set.RECEPTION_HOST,
    port: set.RECEPTION_PORT,
    publicUrl: set.RECEPTION_PUBLIC_URL?.replace(/\/$/, ''),
    dataDir: resolve(set.RECEPTION_DATA_DIR),
    databaseUrl: set.RECEPTION_DATABASE_URL,
    secret: set.RECEPTION_SECRET,
    setupToken: set.RECEPTION_SETUP_TOKEN,
    trustProxy: set.RECEPTION_TRUST_PROXY,
    smtp:
      set.RECEPTION_SMTP_URL && set.RECEPTION_MAIL_FROM
        ? {url: set.RECEPTION_SMTP_URL, from: set.RECEPTION_MAIL_FROM}
        : undefined,
    sms: set.RECEPTION_SMS_URL
      ? {
          url: set.RECEPTION_SMS_URL,
          body: set.RECEPTION_SMS_BODY,
          headers: set.RECEPTION_SMS_HEADERS,
        }
      : undefined,
    sip: set.RECEPTION_SIP_URI
      ? {uri: set.RECEPTION_SIP_URI, password: set.RECEPTION_SIP_PASSWORD}
      : undefined,
    sentryDsn: set.RECEPTION_SENTRY_DSN,
  };
}

/** The system's and PostgreSQL's errors say what went wrong, but not which setting led there. */
export function blame(setting: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof Error && 'code' in error) {
      throw new UsageError(`${error.message || error.code}. Check ${setting}.`);
    }
    throw error;
  };
}
