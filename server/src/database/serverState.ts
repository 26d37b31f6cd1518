import {randomToken} from '../lib/tokens';
import type {Db, Tx} from './database';
import type {ServerStateRow} from './tables';

export function newEpoch(): string {
  return randomToken().slice(0, 8);
}

export async function ensureServerState({db}: Tx): Promise<void> {
  await db
    .insertInto('serverState')
    .values({id: 1, revision: 0, epoch: newEpoch(), setupToken: randomToken()})
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function readServerState(db: Db): Promise<ServerStateRow> {
  return db.selectFrom('serverState').selectAll().executeTakeFirstOrThrow();
}

/** Returns the new revision. The row stays locked, so revisions commit in their order. */
export async function raiseRevision({db}: Tx, by: number): Promise<number> {
  const {revision} = await db
    .updateTable('serverState')
    .set((eb) => ({revision: eb('revision', '+', by)}))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Call it first in a write that changes the organisation: its checks then hold until the commit. */
export async function lockOrganisation(tx: Tx): Promise<void> {
  await raiseRevision(tx, 0);
}
