import type {Channel} from '@reception/core/api/staff';
import {
  failed,
  type Arrival,
  type NoticeSender,
  type Recipient,
  type SendResult,
} from './noticeSender';

export interface RecordedNotice {
  channel: Channel;
  staff: Recipient;
  visit: Arrival;
  replyLink: string;
}

/** Sends nothing: it records each notice in memory. For the demo and for tests only. */
export class LocalSender implements NoticeSender {
  readonly sent: RecordedNotice[] = [];
  /** Says which notices to fail. */
  fails: (notice: RecordedNotice) => boolean = () => false;

  async send(
    channel: Channel,
    staff: Recipient,
    visit: Arrival,
    replyLink: string,
  ): Promise<SendResult> {
    const notice = {channel, staff, visit, replyLink};
    if (this.fails(notice)) {
      return failed('refused', 'The local sender was told to fail.');
    }
    this.sent.push(notice);
    return {state: 'sent'};
  }
}
