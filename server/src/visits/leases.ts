import type {Tx} from '../database/database';
import {found} from '../lib/apiError';
import type {Services} from '../services';
import {findPerson} from '../staff/person';
import {LEASE_MS} from './deliveries';
import {createReplyLinks} from './replyLinks';
import {findVisit} from './visitRows';

const CLAIMS_PER_SWEEP = 1000;

/** Whether the Delivery was still queued. */
export async function setLease(
  {db}: Tx,
  id: string,
  leasedUntil: number,
): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('delivery')
    .set({leasedUntil})
    .where('id', '=', id)
    .where('state', '=', 'queued')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** For the start of a server that has its database to itself: nobody else can hold a lease. */
export async function endAllLeases({db}: Tx): Promise<void> {
  await db
    .updateTable('delivery')
    .set({leasedUntil: 0})
    .where('leasedUntil', '>', 0)
    .execute();
}

async function claim(
  services: Services,
  tx: Tx,
  id: string,
  now: number,
): Promise<void> {
  const delivery = await tx.db
    .updateTable('delivery')
    .set({leasedUntil: now + LEASE_MS})
    .where('id', '=', id)
    .where('leasedUntil', '<=', now)
    .returningAll()
    .executeTakeFirst();
  if (!delivery) {
    return;
  }
  const visit = found(await findVisit(tx.db, delivery.visitId));
  const recipient = await findPerson(tx.db, delivery.staffId);
  const linked = await createReplyLinks(services, tx, [delivery]);
  tx.publishHere(
    'deliveries.claimed',
    linked.map((link) => ({...link, visit, recipient})),
  );
}

/** Takes over Deliveries whose lease ran out. One a write, so that two processes cannot deadlock. */
export async function claimAbandoned(
  services: Services,
  isOurs: (id: string) => boolean,
): Promise<void> {
  const {database, clock} = services;
  const now = clock.now();
  const due = await database.db
    .selectFrom('delivery')
    .select('id')
    .where('leasedUntil', '<=', now)
    .limit(CLAIMS_PER_SWEEP)
    .execute();
  await Promise.all(
    due
      .filter(({id}) => !isOurs(id))
      .map(({id}) => database.write((tx) => claim(services, tx, id, now))),
  );
}
