import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import type {Credentials} from '@reception/core/api/accounts';
import type {Role} from '@reception/core/api/staff';
import once from 'lodash/once';
import {limitGuesses} from '../access/attempts';
import type {Tx} from '../database/database';
import {ApiError} from '../lib/apiError';
import {randomToken} from '../lib/tokens';
import type {Services} from '../services';
import {logStaffChanges} from '../staff/changeLog';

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
): Promise<{staffId: string; role: Role}> {
  // Counted for each network address, so that a stranger cannot lock an account's owner out.
  const allowances = [
    {key: `password ${ip}`, max: WRONG_PASSWORDS_PER_ADDRESS},
    {key: `password ${ip} ${email}`, max: WRONG_PASSWORDS_PER_ACCOUNT},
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
