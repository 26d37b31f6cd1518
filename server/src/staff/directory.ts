import type {
  DirectoryChanges,
  DirectoryEntry,
} from '@reception/core/api/directory';
import uniqBy from 'lodash/uniqBy';
import type {KioskCaller} from '../access/caller';
import type {Db} from '../database/database';
import {readServerState} from '../database/serverState';
import type {StaffRow} from '../database/tables';
import {iso} from '../lib/clock';
import {hashToken} from '../lib/tokens';

const CHANGES_PER_PAGE = 2000;

/** Kiosks with the same scope hold the same staff list. */
export type Scope = Pick<KioskCaller, 'subCompanyIds' | 'outside'>;

export function scopeKey({subCompanyIds, outside}: Scope): string {
  return hashToken(`${outside} ${subCompanyIds.toSorted().join()}`).slice(
    0,
    12,
  );
}

const ENTRY_COLUMNS = [
  'staff.subCompanyId',
  'firstName',
  'lastName',
  'photoUrl',
  'hidden',
  'isIn',
  'status',
  'statusText',
  'statusUntil',
] as const;

type EntryRow = Pick<
  StaffRow,
  Exclude<(typeof ENTRY_COLUMNS)[number], 'staff.subCompanyId'>
> &
  Pick<DirectoryEntry, 'id' | 'subCompanyId' | 'department'>;

function toEntry(row: EntryRow, outside: boolean): DirectoryEntry {
  const {id, subCompanyId, firstName, lastName, department, photoUrl} = row;
  const entry = {
    id,
    subCompanyId,
    firstName,
    lastName,
    department,
    photoUrl,
    hidden: row.hidden === 1,
  };
  return outside
    ? entry
    : Object.assign(entry, {
        isIn: row.isIn === 1,
        status: row.status,
        statusText: row.statusText,
        statusUntil: iso(row.statusUntil),
      });
}

/** A cursor is the epoch, the scope, and the revision of the last change within that scope. */
export async function latestCursor(db: Db, scope: Scope): Promise<string> {
  const {epoch} = await readServerState(db);
  const {revision} = await db
    .selectFrom('directoryEntry')
    .select((eb) => eb.fn.max<number | null>('revision').as('revision'))
    .where('subCompanyId', 'in', scope.subCompanyIds)
    .executeTakeFirstOrThrow();
  return `${epoch}.${scopeKey(scope)}.${revision ?? 0}`;
}

export async function changesSince(
  db: Db,
  scope: Scope,
  since = '',
  limit = CHANGES_PER_PAGE,
): Promise<DirectoryChanges> {
  const state = await readServerState(db);
  const prefix = `${state.epoch}.${scopeKey(scope)}.`;
  const given = since.startsWith(prefix)
    ? Number(since.slice(prefix.length))
    : NaN;
  const reset = !(
    Number.isInteger(given) &&
    given >= 0 &&
    given <= state.revision
  );
  const after = reset ? 0 : given;

  const rows = await db
    .selectFrom('directoryEntry')
    .leftJoin('staff', 'staff.id', 'staffId')
    .leftJoin('department', 'department.id', 'departmentId')
    .select([
      'staffId as id',
      'revision',
      'department.name as department',
      ...ENTRY_COLUMNS,
    ])
    .where('directoryEntry.subCompanyId', 'in', scope.subCompanyIds)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);

  const listed = new Set<string | null>(scope.subCompanyIds);
  const items: DirectoryEntry[] = [];
  const removed: string[] = [];
  for (const row of uniqBy(page, 'id')) {
    if (listed.has(row.subCompanyId)) {
      items.push(toEntry(row as EntryRow, scope.outside));
    } else if (!reset) {
      removed.push(row.id);
    }
  }
  return {
    items,
    removed,
    cursor: prefix + (page.at(-1)?.revision ?? after),
    more: rows.length > limit,
    reset,
  };
}
