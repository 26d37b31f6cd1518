import {HOUR_MS} from '../time/durations';

export const TICKET_STATES = ['valid', 'expired', 'void'] as const;
export type TicketState = (typeof TICKET_STATES)[number];

export const TICKET_NUMBER_DIGITS = 6;
export const DEFAULT_PARKING_HOURS = 8;
export const MAX_EXTENSION_HOURS = 168;

/** One every six seconds for a whole hour, which no queue at a tablet reaches. */
export const MAX_TICKETS_PER_KIOSK_HOUR = 600;

export function ticketState(
  {voided, validUntil}: {voided: boolean; validUntil: number},
  now: number,
): TicketState {
  if (voided) {
    return 'void';
  }
  return now < validUntil ? 'valid' : 'expired';
}

/** The state of a ticket that the server sent a while ago, and that may have run out since. */
export function stateNow(
  ticket: {state: TicketState; validUntil: string},
  now: number,
): TicketState {
  return ticket.state === 'valid' && now >= Date.parse(ticket.validUntil)
    ? 'expired'
    : ticket.state;
}

/** Hours are added to what is left, or counted from now if nothing is. */
export function extendedUntil(
  validUntil: number,
  hours: number,
  now: number,
): number {
  return Math.max(validUntil, now) + hours * HOUR_MS;
}
