import type {Page} from '@reception/core/api/fields';
import {searchKey} from '@reception/core/parking/plates';
import {coverageOf} from '@reception/core/visits/routing';
import type {StaffCaller} from '../access/caller';
import type {Db} from '../database/database';
import {newestFirst, toPage} from '../database/paging';
import type {TicketRow} from '../database/parkingTables';
import {momentAt} from './tickets';

/** The tickets that core's `isListed` shows, of the sub-companies that the caller covers. */
export async function listTickets(
  db: Db,
  caller: StaffCaller,
  {q = '', after}: {q?: string; after?: string},
  now: number,
): Promise<Page<TicketRow>> {
  const key = searchKey(q);
  const coverage = coverageOf(caller);
  if (coverage.length === 0 || /[^A-Z0-9]/.test(key)) {
    return {items: [], next: null};
  }
  const {day} = await momentAt(db, now);
  let query = db
    .selectFrom('parkingTicket')
    .selectAll()
    // Each of the four has an index, so old tickets are never walked over.
    .where((eb) =>
      eb.or([
        eb('day', '=', day),
        eb('validUntil', '>', now).and('carKey', 'is not', null),
        eb('searchKey', '=', key),
        eb('heldNumber', '=', key),
      ]),
    )
    .where((eb) =>
      eb('searchKey', 'like', `%${key}%`).or('number', 'like', `%${key}%`),
    );
  if (coverage !== 'all') {
    query = query.where('subCompanyId', 'in', coverage);
  }
  const page = newestFirst(query, {time: 'issuedAt', id: 'id'}, after);
  return toPage(await page.execute(), ({issuedAt}) => issuedAt);
}

/** The valid tickets of plates with these letters and digits, whatever their hyphens; longest first. */
export function validTicketsLike(
  db: Db,
  plate: string,
  now: number,
): Promise<TicketRow[]> {
  return db
    .selectFrom('parkingTicket')
    .selectAll()
    .where('searchKey', '=', searchKey(plate))
    .where('validUntil', '>', now)
    .where('voided', '=', 0)
    .orderBy('validUntil', 'desc')
    .execute();
}
