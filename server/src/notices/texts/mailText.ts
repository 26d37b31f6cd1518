import type {Language} from '@reception/core/text/languages';
import {translator} from '../../lib/translate';
import {mailBody} from '../../mail/mailBody';
import type {Mail} from '../../mail/mailer';
import type {Arrival} from '../noticeSender';
import {wording} from './wording';

export function mailText(
  language: Language,
  visit: Arrival,
  link: string,
): Omit<Mail, 'to'> {
  const t = translator(language);
  const {headline, details} = wording(t, visit);
  const label = t(visit.isTest ? 'notices.mail.open' : 'notices.mail.reply');
  return {
    subject: headline,
    ...mailBody({
      language,
      heading: headline,
      lines: details,
      action: {label, url: link},
    }),
  };
}
