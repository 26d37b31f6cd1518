import type {Ticket} from '../api/parking';
import {calendarDay} from '../time/zones';
import {searchKey} from './plates';

interface View {
  query: string;
  timezone: string;
  now: number;
}

/**
 * Whether reception's list shows a ticket: today's and still-valid ones by any part of their plate
 * or number, older ones only by the whole. The server's query is this same rule.
 */
export function isListed(
  ticket: Ticket,
  {query, timezone, now}: View,
): boolean {
  const key = searchKey(query);
  const keys = [searchKey(ticket.plate), ticket.number];
  const isCurrent =
    Date.parse(ticket.validUntil) > now ||
    calendarDay(ticket.issuedAt, timezone) === calendarDay(now, timezone);
  return isCurrent
    ? keys.some((own) => own.includes(key))
    : key !== '' && keys.includes(key);
}
