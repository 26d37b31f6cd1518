import type {Extension} from '@reception/core/api/parking';
import {extendedUntil} from '@reception/core/parking/tickets';
import type {Db, Tx} from '../database/database';
import type {TicketChangeRow, TicketRow} from '../database/parkingTables';
import {ApiError} from '../lib/apiError';
import {drawNumber} from './numbers';
import {momentAt} from './tickets';

type Change = Omit<TicketChangeRow, 'version' | 'action' | 'hours'>;

/** Others who change the ticket wait until this write has ended. */
async function lockTicket(db: Db, id: string): Promise<TicketRow> {
  const ticket = await db
    .updateTable('parkingTicket')
    .set((eb) => ({version: eb.ref('version')}))
    .where('id', '=', id)
    .where('carKey', 'is not', null)
    .returningAll()
    .executeTakeFirst();
  if (!ticket) {
    throw new ApiError('not_found', {
      message: 'This ticket is so old that its plate has been erased.',
    });
  }
  return ticket;
}

async function record(
  tx: Tx,
  change: TicketChangeRow,
  values: Partial<TicketRow>,
): Promise<TicketRow> {
  await tx.db.insertInto('parkingChange').values(change).execute();
  const ticket = await tx.db
    .updateTable('parkingTicket')
    .set({...values, version: change.version})
    .where('id', '=', change.ticketId)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.publish('parking.changed', ticket);
  return ticket;
}

/** For an old ticket that is to be valid again, though a later one has taken its number. */
async function renumber(db: Db, id: string, now: number): Promise<void> {
  await drawNumber(db, await momentAt(db, now), (number) =>
    db
      .updateTable('parkingTicket')
      .set({number, heldNumber: number})
      .where('id', '=', id)
      .where(({not, exists}) =>
        not(
          exists(
            db
              .selectFrom('parkingTicket')
              .select('id')
              .where('heldNumber', '=', number),
          ),
        ),
      )
      .returning('id')
      .executeTakeFirst(),
  );
}

/** Whether the latest change is this very extension, whose answer did not reach the caller. */
async function isRepeat(
  db: Db,
  {id, version}: TicketRow,
  staffId: string,
  {hours, version: seen = version}: Extension,
): Promise<boolean> {
  const made = await db
    .selectFrom('parkingChange')
    .select('version')
    .where((eb) => eb.and({ticketId: id, version, staffId, hours}))
    .where('version', '>', seen)
    .executeTakeFirst();
  return made !== undefined;
}

export async function extendTicket(
  tx: Tx,
  change: Change,
  extension: Extension,
): Promise<TicketRow> {
  const ticket = await lockTicket(tx.db, change.ticketId);
  if (await isRepeat(tx.db, ticket, change.staffId, extension)) {
    return ticket;
  }
  const {id, heldNumber, validUntil, version} = ticket;
  const {hours} = extension;
  if (heldNumber === null) {
    await renumber(tx.db, id, change.madeAt);
  }
  return record(
    tx,
    {...change, version: version + 1, action: 'extend', hours},
    {voided: 0, validUntil: extendedUntil(validUntil, hours, change.madeAt)},
  );
}

export async function voidTicket(tx: Tx, change: Change): Promise<TicketRow> {
  const ticket = await lockTicket(tx.db, change.ticketId);
  return ticket.voided
    ? ticket
    : record(
        tx,
        {...change, version: ticket.version + 1, action: 'void', hours: null},
        {voided: 1},
      );
}
