import type {Logger} from 'pino';
import {systemClock, type Clock} from '../../lib/clock';
import type {Settings} from '../../lib/settings';
import type {Mailer} from '../../mail/mailer';
import type {Channels} from '../noticeSender';
import {callSender} from './call/callSender';
import {findCallPrograms} from './call/programs';
import {readSipAccount} from './call/sipAccount';
import {emailSender} from './emailSender';
import {smsSender} from './sms/smsSender';

type Log = Pick<Logger, 'error'>;

/** Throws a `UsageError` for a wrong setting. The mailer stays its owner's to close. */
export function connectChannels(
  settings: Pick<Settings, 'sms' | 'sip'>,
  mailer: Mailer | null,
  log: Log,
  clock: Clock = systemClock,
): Channels {
  const sms = settings.sms && smsSender(settings.sms);
  const call = settings.sip && connectCalls(settings.sip, log, clock);
  return {
    senders: {
      ...(mailer && {email: emailSender(mailer)}),
      ...(sms && {sms}),
      ...(call && {call}),
    },
    async close() {
      sms?.close();
      await call?.close();
    },
  };
}

// Missing programs don't stop the start, so that the other channels keep working.
function connectCalls(
  sip: NonNullable<Settings['sip']>,
  log: Log,
  clock: Clock,
): ReturnType<typeof callSender> | undefined {
  const account = readSipAccount(sip);
  const programs = findCallPrograms();
  if ('missing' in programs) {
    log.error(
      `RECEPTION_SIP_URI is set, but calls are off until you install ${programs.missing.join(' and ')}`,
    );
    return undefined;
  }
  return callSender(account, programs, clock);
}
