import {randomInt} from 'node:crypto';
import {TICKET_NUMBER_DIGITS} from '@reception/core/parking/tickets';
import type {Db} from '../database/database';
import {ApiError} from '../lib/apiError';
import type {Moment} from './tickets';

const MAX_DRAWS = 100;

/**
 * Draws random numbers until `take` gets one. The unique `heldNumber` decides between
 * racing processes; a ticket of an earlier day that has run out gives its number up.
 */
export async function drawNumber<Taken>(
  db: Db,
  {now, day}: Moment,
  take: (number: string) => Promise<Taken | undefined>,
): Promise<Taken> {
  for (let draw = 0; draw < MAX_DRAWS; draw += 1) {
    const number = String(randomInt(10 ** TICKET_NUMBER_DIGITS)).padStart(
      TICKET_NUMBER_DIGITS,
      '0',
    );
    await db
      .updateTable('parkingTicket')
      .set({heldNumber: null})
      .where('heldNumber', '=', number)
      .where('day', '<>', day)
      .where('validUntil', '<=', now)
      .execute();
    const taken = await take(number);
    if (taken) {
      return taken;
    }
  }
  throw new ApiError('ticket_limit', {
    message: 'Nearly every ticket number is in use.',
  });
}
