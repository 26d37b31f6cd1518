import type {Database} from '../database/database';

const BATCH_SIZE = 500;

/** Erases the plates of tickets that ran out before a time. Each batch is a write of its own. */
export async function erasePlatesBefore(
  {write}: Database,
  time: number,
): Promise<number> {
  let erased = 0;
  for (;;) {
    const {numUpdatedRows} = await write(({db}) => {
      const due = db
        .selectFrom('parkingTicket')
        .select('id')
        .where('validUntil', '<', time)
        .where('carKey', 'is not', null)
        .orderBy('validUntil')
        .limit(BATCH_SIZE);
      return (
        db
          .updateTable('parkingTicket')
          .set({plate: '', carKey: null, searchKey: null})
          .where('id', 'in', due)
          // Again, since reception may extend a ticket meanwhile.
          .where('validUntil', '<', time)
          .executeTakeFirstOrThrow()
      );
    });
    erased += Number(numUpdatedRows);
    if (numUpdatedRows < BATCH_SIZE) {
      return erased;
    }
  }
}
