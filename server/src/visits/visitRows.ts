import type {VisitState} from '@reception/core/visits/states';
import type {Db, Tx} from '../database/database';
import type {VisitRow} from '../database/tables';

declare module '../database/bus' {
  interface Events {
    /** It carries the row, so that the kiosk is told without another read. */
    'visit.changed': VisitRow;
  }
}

export function findVisit(db: Db, id: string): Promise<VisitRow | undefined> {
  return db
    .selectFrom('visit')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/**
 * The one way that a visit changes: a conditional update that also locks it until the commit.
 * Gives nothing back when the visit is not in one of the states.
 */
export function changeVisit(
  {db}: Tx,
  id: string,
  change: Partial<VisitRow>,
  from?: readonly VisitState[],
): Promise<VisitRow | undefined> {
  const update = db
    .updateTable('visit')
    .set((eb) => ({...change, version: eb('version', '+', 1)}))
    .where('id', '=', id)
    .returningAll();
  return (from ? update.where('state', 'in', from) : update).executeTakeFirst();
}

/** An update that changes nothing is the row lock that both databases have. */
export function lockVisit({db}: Tx, id: string): Promise<VisitRow | undefined> {
  return db
    .updateTable('visit')
    .set((eb) => ({version: eb.ref('version')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export function announce(tx: Tx, visit: VisitRow): VisitRow {
  tx.publish('visit.changed', visit);
  return visit;
}
