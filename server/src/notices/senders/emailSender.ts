import type {NodemailerError} from 'nodemailer';
import type {Mailer} from '../../mail/mailer';
import {failed, type NoticeSender, type SendResult} from '../noticeSender';
import {mailText} from '../texts/mailText';
import {quote} from './quote';

export function emailSender(mailer: Mailer): NoticeSender {
  return {
    async send(_channel, staff, visit, replyLink, {signal}) {
      if (!staff.email) {
        return failed('no_address', 'There is no e-mail address on file');
      }
      const mail = {
        to: staff.email,
        ...mailText(staff.language, visit, replyLink),
      };
      return mailer
        .send(mail, signal)
        .then(
          (providerId): SendResult => ({state: 'sent', providerId}),
          explain,
        );
    },
  };
}

function explain(error: NodemailerError): SendResult {
  return error.response
    ? failed(
        'refused',
        `The mail server answered ${quote(error.response)}`,
        !error.permanent,
      )
    : failed(
        'server_unreachable',
        error.code === 'EABORT'
          ? 'The mail server did not answer in time'
          : `The mail server could not be reached: ${quote(error.message)}`,
        true,
      );
}
