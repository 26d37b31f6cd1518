import {MINUTE_MS} from '@reception/core/time/durations';
import {sql} from 'kysely';
import type {Tx} from '../database/database';
import {ApiError} from '../lib/apiError';
import {hashToken} from '../lib/tokens';
import type {Services} from '../services';

export const ATTEMPT_WINDOW_MS = 10 * MINUTE_MS;

export interface Allowance {
  /** What is counted, such as a kind of guess and the address that it comes from. */
  key: string;
  max: number;
}

/** Counts one use, or throws once the allowance is spent. */
export async function spend(
  {db}: Tx,
  {key, max}: Allowance,
  now: number,
): Promise<void> {
  const fresh = {count: 1, resetAt: now + ATTEMPT_WINDOW_MS};
  const lapsed = sql`"attempt"."resetAt" <= ${now}`;
  const {count, resetAt} = await db
    .insertInto('attempt')
    .values({key: hashToken(key), ...fresh})
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else "attempt"."count" + 1 end`,
        resetAt: sql`case when ${lapsed} then ${fresh.resetAt} else "attempt"."resetAt" end`,
      }),
    )
    .returning(['count', 'resetAt'])
    .executeTakeFirstOrThrow();
  if (count > max) {
    throw new ApiError('too_many_attempts', {retryAfterMs: resetAt - now});
  }
}

/** A guess is counted before it is checked, so that many at once cannot pass the limit. A right one is given back. */
export async function limitGuesses<Result>(
  {database, clock}: Pick<Services, 'database' | 'clock'>,
  allowances: Allowance[],
  check: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await database.write(async (tx) => {
    for (const allowance of allowances) {
      await spend(tx, allowance, clock.now());
    }
  });
  const result = await check();
  if (result !== undefined) {
    await database.write(async ({db}) => {
      for (const {key} of allowances) {
        await db
          .updateTable('attempt')
          .set((eb) => ({count: eb('count', '-', 1)}))
          .where('key', '=', hashToken(key))
          .execute();
      }
    });
  }
  return result;
}
