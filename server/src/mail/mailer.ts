import {SECOND_MS} from '@reception/core/time/durations';
import {createTransport} from 'nodemailer';
import type {Settings} from '../lib/settings';

const CONNECT_WITHIN_MS = 4 * SECOND_MS;
const SILENCE_LIMIT_MS = 10 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves to the message's id once the mail server has accepted it. */
  send(mail: Mail, signal?: AbortSignal): Promise<string>;
  close(): void;
}

export function createMailer({smtp}: Pick<Settings, 'smtp'>): Mailer | null {
  if (!smtp) {
    return null;
  }
  const transport = createTransport({
    url: smtp.url,
    pool: true,
    // The caller decides whether to try again.
    maxRequeues: 0,
    dnsTimeout: CONNECT_WITHIN_MS,
    connectionTimeout: CONNECT_WITHIN_MS,
    greetingTimeout: SILENCE_LIMIT_MS,
    socketTimeout: SILENCE_LIMIT_MS,
  });
  return {
    async send({to, ...content}, signal) {
      const {messageId} = await transport.sendMail({
        ...content,
        from: smtp.from,
        to: {name: '', address: to},
        // Keeps out-of-office answers away.
        headers: {'Auto-Submitted': 'auto-generated'},
        signal,
      });
      return messageId;
    },
    close: () => transport.close(),
  };
}
