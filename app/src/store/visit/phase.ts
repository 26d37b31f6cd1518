import {SECOND_MS} from '@reception/core/time/durations';
import {isOpen} from '@reception/core/visits/states';
import type {Progress} from 'store/visit/slice';

/** How long past the deadline the server's verdict may take to arrive. */
const VERDICT_GRACE_MS = 5 * SECOND_MS;

export const OUTCOME_SHOWN_MS = 30 * SECOND_MS;

export type Phase =
  | 'counting'
  | 'answered'
  | 'unanswered'
  | 'unreachable'
  /** The time is up and the server has not said how it went. */
  | 'outOfTouch';

/** What is left until Waiting shows an outcome, even if nothing more is heard. */
export function untilOutcomeMs(progress: Progress, now: number): number {
  return isOpen(progress.state) && !progress.unreachable
    ? Math.max(0, Date.parse(progress.expiresAt) + VERDICT_GRACE_MS - now)
    : 0;
}

export function phaseOf(progress: Progress, now: number): Phase {
  if (progress.state === 'answered') {
    return 'answered';
  }
  if (progress.unreachable) {
    return 'unreachable';
  }
  if (!isOpen(progress.state)) {
    return 'unanswered';
  }
  return untilOutcomeMs(progress, now) > 0 ? 'counting' : 'outOfTouch';
}
