import {randomUUID} from 'node:crypto';
import type {Page} from '@reception/core/api/fields';
import type {
  AttendantLink,
  MadeAttendantLink,
} from '@reception/core/api/parking';
import type {Db, Tx} from '../database/database';
import {mapPage, newestFirst, toPage} from '../database/paging';
import type {AttendantLinkRow} from '../database/parkingTables';
import {found} from '../lib/apiError';
import {iso} from '../lib/clock';
import {hashToken, randomToken} from '../lib/tokens';

export const ATTENDANT_PATH = '/attendant';

function toLink({id, name, createdAt}: AttendantLinkRow): AttendantLink {
  return {id, name, createdAt: iso(createdAt)};
}

export async function listAttendantLinks(
  db: Db,
  after?: string,
): Promise<Page<AttendantLink>> {
  const query = newestFirst(
    db.selectFrom('attendantLink').selectAll(),
    {time: 'createdAt', id: 'id'},
    after,
  );
  return mapPage(
    toPage(await query.execute(), ({createdAt}) => createdAt),
    toLink,
  );
}

export async function makeAttendantLink(
  {db}: Tx,
  name: string,
  baseUrl: string,
  now: number,
): Promise<MadeAttendantLink> {
  const token = randomToken();
  const row = {
    id: randomUUID(),
    name,
    tokenHash: hashToken(token),
    createdAt: now,
  };
  await db.insertInto('attendantLink').values(row).execute();
  return {...toLink(row), link: `${baseUrl}${ATTENDANT_PATH}/${token}`};
}

export async function revokeAttendantLink({db}: Tx, id: string): Promise<void> {
  found(
    await db
      .deleteFrom('attendantLink')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function isAttendantToken(
  db: Db,
  token: string,
): Promise<boolean> {
  const link = await db
    .selectFrom('attendantLink')
    .select('id')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return link !== undefined;
}
