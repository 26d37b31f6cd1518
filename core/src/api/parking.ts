import * as z from 'zod';
import {dateTime, id} from './fields';

/** A ticket as a kiosk sees it: never with its host. */
export const ticket = z.object({
  id,
  number: z.string(),
  plate: z.string(),
  validUntil: dateTime,
  state: z.enum(['valid', 'expired', 'void']),
  checkUrl: z.string().nullable(),
});
export type Ticket = z.infer<typeof ticket>;

export const staffTicket = ticket.extend({subCompanyId: id});
export type StaffTicket = z.infer<typeof staffTicket>;
