import {onTestFinished} from 'vitest';
import {readSettings} from '../../src/lib/settings';
import {createMailer} from '../../src/mail/mailer';
import {failed} from '../../src/notices/noticeSender';
import {connectChannels} from '../../src/notices/senders/connectChannels';

export const LINK = 'https://reception.example.com/r/Zk3mQ9xLp2Vt7RbN4cYw8H';
export const MARKUP_NAME = '<b>Al</b> & "Co" {to}';

export const HOST = {
  id: 'host',
  firstName: 'Erik',
  lastName: 'Berg',
  phone: '+46701740605',
  email: 'erik@example.com',
  language: 'en',
};

export const arrival = (changes) => ({
  id: 'visit',
  visitorName: 'Åsa Öberg',
  company: 'Acme',
  partySize: 3,
  isGroup: false,
  kioskName: 'Main door',
  createdAt: Date.parse('2027-01-06T08:05Z'),
  timezone: 'Europe/Stockholm',
  hostName: null,
  isTest: false,
  ...changes,
});

export const QUICK_REPLIES = [
  {id: 'now', text: 'On my way'},
  {id: 'soon', text: 'Coming in 5 min'},
];

/** Stops a peer when the test ends. */
export async function during(starting) {
  const peer = await starting;
  onTestFinished(() => peer.stop());
  return peer;
}

/** The real senders for these settings, with no server around them. */
export function senders(env, {clock, log} = {}) {
  const settings = readSettings({
    RECEPTION_PUBLIC_URL: 'https://reception.example.com',
    ...env,
  });
  const mailer = createMailer(settings);
  const channels = connectChannels(settings, mailer, log, clock);
  onTestFinished(async () => {
    await channels.close();
    mailer?.close();
  });
  return {
    configured: Object.keys(channels.senders),
    send: (channel, {host, visit, ...attempt} = {}) =>
      channels.senders[channel].send(
        channel,
        {...HOST, ...host},
        arrival(visit),
        LINK,
        {
          deliveryId: 'delivery',
          deadline: Infinity,
          signal: new AbortController().signal,
          failedUrl: 'http://127.0.0.1/failed/abc',
          quickReplies: async () => QUICK_REPLIES,
          ...attempt,
        },
      ),
  };
}

/** A sender that never finishes until it is aborted. */
export function hanging() {
  const attempts = [];
  const send = (_channel, _staff, _visit, link, {signal, failedUrl}) =>
    new Promise((finish) => {
      attempts.push({link, signal, failedUrl});
      signal.addEventListener('abort', () =>
        finish(failed('no_answer', 'Cut')),
      );
    });
  return {attempts, send};
}
