import type {FailureReason} from '@reception/core/api/deliveries';
import type {Channel} from '@reception/core/api/staff';
import type {Language} from '@reception/core/text/languages';

export interface Recipient {
  id: string;
  firstName: string;
  lastName: string;
  phone: string | null;
  email: string | null;
  language: Language;
}

/** What a notice says of its visit. */
export interface Arrival {
  id: string;
  visitorName: string;
  company: string | null;
  partySize: number;
  isGroup: boolean;
  kioskName: string;
  createdAt: number;
  timezone: string;
  /** Set only when the notice goes to someone other than the host. */
  hostName: string | null;
  /** An admin's test: there is no visitor, and the link is the app's address. */
  isTest: boolean;
}

export interface Attempt {
  deliveryId: string;
  /** Aborted when the visit ends or the server stops: give up at once. */
  signal: AbortSignal;
  /** When the visitor stops waiting. No call is placed after it. */
  deadline: number;
  /** For a gateway to call when it gives up on a message that it had accepted. */
  failedUrl: string;
  /** The recipient's, in their language. */
  quickReplies(): Promise<{id: string; text: string}[]>;
}

export type SendResult =
  | {
      state: 'sent';
      providerId?: string;
      /** The reply that a key press chose. */
      quickReplyId?: string;
    }
  | {
      state: 'failed';
      reason: FailureReason;
      /** In English, and free of links and credentials. */
      error: string;
      /** Worth another try. */
      passing: boolean;
    };

/** Makes one attempt. Retries and their time limit are the outbox's. */
export interface NoticeSender {
  send(
    channel: Channel,
    staff: Recipient,
    visit: Arrival,
    replyLink: string,
    attempt: Attempt,
  ): Promise<SendResult>;
}

/** A sender for each channel that has a server configured. */
export interface Channels {
  senders: Partial<Record<Channel, NoticeSender>>;
  /** Resolves once the calls' programs have exited and their files are gone. */
  close(): Promise<void>;
}

export function failed(
  reason: FailureReason,
  error: string,
  passing = false,
): SendResult {
  return {state: 'failed', reason, error, passing};
}

export const TOO_LATE = failed(
  'visit_expired',
  'The visit ran out of time first.',
);
