import type {Language} from '@reception/core/text/languages';
import {timeOfDay} from '@reception/core/time/zones';
import compact from 'lodash/compact';
import {translator} from '../../lib/translate';
import type {Arrival} from '../noticeSender';
import {countSegments} from './smsAlphabet';
import {asSentences, wording} from './wording';

/** Whole sentences, unless the bare facts take fewer segments. Names and link are never cut. */
export function smsText(
  language: Language,
  visit: Arrival,
  link: string,
): string {
  const t = translator(language);
  const {headline, details} = wording(t, visit);
  const sentences = asSentences([headline, ...details]);
  if (visit.isTest) {
    return `${sentences} ${link}`;
  }
  // Composed, since Å is in the GSM alphabet and A with a combining ring is not.
  const full = `${sentences} ${t('notices.sms.reply', {link})}`.normalize();
  const terse = `${bareFacts(visit)} ${link}`.normalize();
  return countSegments(terse) < countSegments(full) ? terse : full;
}

function bareFacts(visit: Arrival): string {
  const who = compact([
    compact([visit.visitorName, visit.company]).join(', '),
    visit.partySize > 1 && `(${visit.partySize})`,
    visit.hostName && `> ${visit.hostName}`,
  ]).join(' ');
  return `${who}, ${visit.kioskName} ${timeOfDay(visit.createdAt, visit.timezone)}`;
}
