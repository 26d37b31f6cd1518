import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import type {Credentials, Tokens} from '@reception/core/api/accounts';
import type {Role} from '@reception/core/api/staff';
import once from 'lodash/once';
import {limitGuesses, networkOf} from '../access/attempts';
import type {Tx} from '../database/database';
import {ApiError} from '../lib/apiError';
import {randomToken} from '../lib/tokens';
import type {Services} from '../services';
import {logStaffChanges} from '../staff/changeLog';
import {lockSessions, startSession} from './sessions';

export const WRONG_PASSWORDS_PER_ACCOUNT = 10;
export const WRONG_PASSWORDS_PER_ADDRESS = 50;

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Checked for an unknown e-mail address, so that it takes as long as a known one. */
const decoyHash = once(() => hashPassword(randomToken()));

export async function checkCredentials(
  services: Services,
  {email, password}: Credentials,
  ip: string,
): Promise<{staffId: string; role: Role; passwordHash: string}> {
  // Counted for each network address, so that a stranger cannot lock an account's owner out.
  const allowances = [
    {key: `password ${networkOf(ip)}`, max: WRONG_PASSWORDS_PER_ADDRESS},
    {
      key: `password ${networkOf(ip)} ${email}`,
      max: WRONG_PASSWORDS_PER_ACCOUNT,
    },
  ];
  const owner = await limitGuesses(services, allowances, async () => {
    const account = await services.database.db
      .selectFrom('account')
      .innerJoin('staff', 'staff.id', 'staffId')
      .select(['staffId', 'role', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const known = account?.passwordHash ?? (await decoyHash());
    return (await verify(known, password.normalize('NFKC')))
      ? account
      : undefined;
  });
  if (!owner) {
    throw new ApiError('wrong_credentials');
  }
  return owner;
}

export async function signIn(
  services: Services,
  credentials: Credentials,
  ip: string,
): Promise<Tokens> {
  const {staffId, passwordHash} = await checkCredentials(
    services,
    credentials,
    ip,
  );
  return services.database.write(async (tx) => {
    // The password may have been changed, or the person deleted, while it was being checked.
    await lockSessions(tx, staffId);
    const account = await tx.db
      .selectFrom('account')
      .select('passwordHash')
      .where('staffId', '=', staffId)
      .executeTakeFirst();
    if (account?.passwordHash !== passwordHash) {
      throw new ApiError('wrong_credentials');
    }
    return startSession(tx, staffId, services.clock.now());
  });
}

/** Makes the person's account, if they have none. */
export async function storePassword(
  tx: Tx,
  staffId: string,
  passwordHash: string,
): Promise<void> {
  const account = await tx.db
    .insertInto('account')
    .values({id: randomUUID(), staffId, passwordHash})
    .onConflict((conflict) =>
      conflict.column('staffId').doUpdateSet({passwordHash}),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const changed = await tx.db
    .updateTable('staff')
    .set({authUserId: account.id})
    .where('id', '=', staffId)
    .returning(['id', 'subCompanyId'])
    .execute();
  await logStaffChanges(tx, changed);
}
