import {randomUUID} from 'node:crypto';
import type {Tokens} from '@reception/core/api/accounts';
import {DAY_MS, MINUTE_MS} from '@reception/core/time/durations';
import type {Tx} from '../database/database';
import {ApiError} from '../lib/apiError';
import {hashToken, randomToken} from '../lib/tokens';

export const ACCESS_LIFE_MS = 15 * MINUTE_MS;
export const REFRESH_LIFE_MS = 60 * DAY_MS;
/** A used refresh token works this much longer, in case its response was lost. */
export const REFRESH_GRACE_MS = MINUTE_MS;

/** Without it, a refresh that races with a sign-out or a new password could outlive them on PostgreSQL. */
export async function lockSessions({db}: Tx, staffId: string): Promise<void> {
  await db
    .updateTable('staff')
    .set((eb) => ({role: eb.ref('role')}))
    .where('id', '=', staffId)
    .execute();
}

async function issueTokens(
  {db}: Tx,
  session: {sessionId: string; staffId: string},
  now: number,
): Promise<Tokens> {
  const tokens = {accessToken: randomToken(), refreshToken: randomToken()};
  await db
    .insertInto('sessionToken')
    .values([
      {
        ...session,
        kind: 'access',
        hash: hashToken(tokens.accessToken),
        expiresAt: now + ACCESS_LIFE_MS,
      },
      {
        ...session,
        kind: 'refresh',
        hash: hashToken(tokens.refreshToken),
        expiresAt: now + REFRESH_LIFE_MS,
      },
    ])
    .execute();
  return tokens;
}

export function startSession(
  tx: Tx,
  staffId: string,
  now: number,
): Promise<Tokens> {
  return issueTokens(tx, {sessionId: randomUUID(), staffId}, now);
}

export async function refreshSession(
  tx: Tx,
  refreshToken: string,
  now: number,
): Promise<Tokens> {
  const hash = hashToken(refreshToken);
  const owner = await tx.db
    .selectFrom('sessionToken')
    .select('staffId')
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (!owner) {
    throw new ApiError('unauthenticated');
  }
  await lockSessions(tx, owner.staffId);
  const graceEnd = now + REFRESH_GRACE_MS;
  const session = await tx.db
    .updateTable('sessionToken')
    .set((eb) => ({
      expiresAt: eb
        .case()
        .when('expiresAt', '<', graceEnd)
        .then(eb.ref('expiresAt'))
        .else(graceEnd)
        .end(),
    }))
    .where('hash', '=', hash)
    .where('kind', '=', 'refresh')
    .where('expiresAt', '>', now)
    .returning(['sessionId', 'staffId'])
    .executeTakeFirst();
  if (!session) {
    throw new ApiError('unauthenticated');
  }
  return issueTokens(tx, session, now);
}

/** Ends one of a person's sign-ins, or all of them. */
export async function endSessions(
  tx: Tx,
  staffId: string,
  sessionId?: string,
): Promise<void> {
  await lockSessions(tx, staffId);
  const all = tx.db.deleteFrom('sessionToken').where('staffId', '=', staffId);
  await (sessionId ? all.where('sessionId', '=', sessionId) : all).execute();
  tx.publish('access.revoked', {id: staffId, sessionId});
}
