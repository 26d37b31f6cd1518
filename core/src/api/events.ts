import * as z from 'zod';
import {SECOND_MS} from '../time/durations';
import type {DirectoryChanges} from './directory';
import {id, token} from './fields';
import type {KioskConfig} from './kiosks';
import type {StaffTicket} from './parking';
import type {Staff} from './staff';
import type {StaffVisit, Visit} from './visits';

export const PING_EVERY_MS = 10 * SECOND_MS;
export const PONG_WITHIN_MS = 5 * SECOND_MS;

/** The close code for a token that is not, or is no longer, valid. */
export const CLOSE_UNAUTHENTICATED = 4401;

export const clientMessage = z.discriminatedUnion('type', [
  z.object({type: z.literal('auth'), token}),
  z.object({type: z.literal('ping')}),
  z.object({type: z.literal('notice.seen'), data: z.object({visitId: id})}),
]);
export type ClientMessage = z.infer<typeof clientMessage>;

export type ConnectionEvent = {type: 'ready'} | {type: 'pong'};

export type KioskEvent =
  | {type: 'staff.changed'; data: DirectoryChanges & {from: string}}
  | {type: 'visit.updated'; data: Visit}
  | {type: 'kiosk.config'; data: KioskConfig};

/** With `more`, too many changed to list: fetch what is on screen. */
export interface StaffChanges {
  items: Staff[];
  removed: string[];
  more: boolean;
}

export type StaffEvent =
  | {type: 'staff.changed'; data: StaffChanges}
  | {type: 'visit.updated'; data: StaffVisit}
  | {type: 'notice.new'; data: StaffVisit}
  /** Sent by "Send me a test notice"; acknowledged like `notice.new`. */
  | {type: 'notice.test'; data: {id: string}}
  | {type: 'parking.changed'; data: StaffTicket};
