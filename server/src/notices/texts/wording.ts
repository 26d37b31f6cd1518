import {timeOfDay} from '@reception/core/time/zones';
import compact from 'lodash/compact';
import type {Translate} from '../../lib/translate';
import type {Arrival} from '../noticeSender';

export interface Wording {
  headline: string;
  details: string[];
}

/** What every channel says, as phrases without their full stops. */
export function wording(t: Translate, visit: Arrival): Wording {
  if (visit.isTest) {
    return {
      headline: t('notices.test.heading'),
      details: [t('notices.test.line')],
    };
  }
  const {visitorName: visitor, hostName: host, company, partySize} = visit;
  return {
    headline: host
      ? t('notices.waitingForHost', {visitor, host})
      : t('notices.waitingForYou', {visitor}),
    details: compact([
      company && t('notices.company', {company}),
      partySize > 1 && t('notices.people', {count: partySize}),
      t('notices.arrived', {
        kiosk: visit.kioskName,
        time: timeOfDay(visit.createdAt, visit.timezone),
      }),
    ]),
  };
}

export function asSentences(phrases: string[]): string {
  return phrases
    .map((phrase) => (/[.!?]$/.test(phrase) ? phrase : `${phrase}.`))
    .join(' ');
}
