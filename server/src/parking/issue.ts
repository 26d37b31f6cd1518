import {randomUUID} from 'node:crypto';
import type {NewTicket} from '@reception/core/api/parking';
import {carKey, readPlate, searchKey} from '@reception/core/parking/plates';
import {
  DEFAULT_PARKING_HOURS,
  MAX_TICKETS_PER_KIOSK_HOUR,
} from '@reception/core/parking/tickets';
import {HOUR_MS} from '@reception/core/time/durations';
import type {KioskCaller} from '../access/caller';
import type {Db, Tx} from '../database/database';
import type {TicketRow} from '../database/parkingTables';
import {ApiError} from '../lib/apiError';
import {randomToken} from '../lib/tokens';
import {translator} from '../lib/translate';
import {drawNumber} from './numbers';
import {momentAt} from './tickets';

interface Issued {
  ticket: TicketRow;
  repeat: boolean;
}

function plateOf(typed: string): string {
  const {plate, problem} = readPlate(typed);
  if (problem) {
    const message = translator('en')(`parking.plateProblem.${problem.kind}`, {
      character: problem.character,
    });
    throw new ApiError('invalid_plate', {field: 'plate', message});
  }
  return plate;
}

async function subCompanyOfHost(db: Db, kiosk: KioskCaller, hostId: string) {
  const subCompany = await db
    .selectFrom('staff')
    .innerJoin('subCompany', 'subCompany.id', 'staff.subCompanyId')
    .select(['subCompany.id', 'parkingHours'])
    .where('staff.id', '=', hostId)
    .executeTakeFirst();
  if (!subCompany || !kiosk.subCompanyIds.includes(subCompany.id)) {
    throw new ApiError('unknown_host', {
      field: 'hostId',
      message: 'hostId: This host is not on this kiosk',
    });
  }
  return subCompany;
}

/** Refuses, and so undoes, a ticket that is one too many for its kiosk. */
async function limitTickets(
  db: Db,
  {kioskId, issuedAt}: TicketRow,
): Promise<void> {
  // Locks the kiosk's row, so that racing requests count one another.
  await db
    .updateTable('kiosk')
    .set((eb) => ({name: eb.ref('name')}))
    .where('id', '=', kioskId)
    .execute();
  const oldest = await db
    .selectFrom('parkingTicket')
    .select('issuedAt')
    .where('kioskId', '=', kioskId)
    .where('issuedAt', '>', issuedAt - HOUR_MS)
    .orderBy('issuedAt', 'desc')
    .limit(1)
    .offset(MAX_TICKETS_PER_KIOSK_HOUR)
    .executeTakeFirst();
  if (oldest) {
    throw new ApiError('ticket_limit', {
      retryAfterMs: oldest.issuedAt + HOUR_MS - issuedAt,
    });
  }
}

/** A car gets one ticket a day. The unique index on day and car decides between racing kiosks. */
export async function issueTicket(
  tx: Tx,
  kiosk: KioskCaller,
  request: NewTicket,
  now: number,
): Promise<Issued> {
  const {db} = tx;
  const plate = plateOf(request.plate);
  const subCompany = await subCompanyOfHost(db, kiosk, request.hostId);
  const moment = await momentAt(db, now);
  const draft = {
    id: randomUUID(),
    kioskId: kiosk.id,
    hostId: request.hostId,
    subCompanyId: subCompany.id,
    plate,
    carKey: carKey(plate),
    searchKey: searchKey(plate),
    day: moment.day,
    checkToken: randomToken(),
    issuedAt: now,
    validUntil:
      now + (subCompany.parkingHours ?? DEFAULT_PARKING_HOURS) * HOUR_MS,
    voided: 0,
    version: 0,
  } as const;

  const findTodays = () =>
    db
      .selectFrom('parkingTicket')
      .selectAll()
      .where('day', '=', draft.day)
      .where('carKey', '=', draft.carKey)
      .executeTakeFirst();
  const insert = (number: string) =>
    db
      .insertInto('parkingTicket')
      .values({...draft, number, heldNumber: number})
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  const ticket =
    (await findTodays()) ??
    (await drawNumber(
      db,
      moment,
      async (number) => (await insert(number)) ?? findTodays(),
    ));

  const repeat = ticket.id !== draft.id;
  if (!repeat) {
    await limitTickets(db, ticket);
    tx.publish('parking.changed', ticket);
  }
  return {ticket, repeat};
}
