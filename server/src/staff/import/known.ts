import isEqual from 'lodash/isEqual';
import type {Db} from '../../database/database';
import {readServerState} from '../../database/serverState';
import type {Known, KnownPerson} from './plan';

/** What a plan was made from. */
export interface Snapshot extends Known {
  revision: number;
  departmentIds: Map<string, string>;
}

async function readStaff(
  db: Db,
  changedAfter?: number,
): Promise<KnownPerson[]> {
  let query = db
    .selectFrom('staff')
    .leftJoin('department', 'department.id', 'departmentId')
    .select([
      'staff.id',
      'staff.subCompanyId',
      'firstName',
      'lastName',
      'email',
      'phone',
      'departmentId',
    ])
    .select(['department.name as department', 'hidden', 'authUserId']);
  if (changedAfter !== undefined) {
    query = query.where('staff.id', 'in', changedIds(db, changedAfter));
  }
  return (await query.execute()).map((row) => ({
    ...row,
    hidden: row.hidden === 1,
  }));
}

function changedIds(db: Db, revision: number) {
  return db
    .selectFrom('directoryEntry')
    .select('staffId')
    .where('revision', '>', revision);
}

async function readDepartmentIds(
  db: Db,
  subCompanyId: string,
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('department')
    .select(['id', 'name'])
    .where('subCompanyId', '=', subCompanyId)
    .orderBy('id')
    .execute();
  return new Map(rows.map(({id, name}) => [name, id]));
}

export async function takeSnapshot(
  db: Db,
  subCompanyId: string,
): Promise<Snapshot> {
  const {revision} = await readServerState(db);
  const departmentIds = await readDepartmentIds(db, subCompanyId);
  const departments = [...departmentIds.keys()];
  return {
    revision,
    subCompanyId,
    departmentIds,
    departments,
    staff: await readStaff(db),
  };
}

/** People come and go all day; only a change to what an import reads makes its plan stale. */
export async function isCurrent(db: Db, snapshot: Snapshot): Promise<boolean> {
  const byId = (people: KnownPerson[]): Map<string, KnownPerson> =>
    new Map(people.map((person) => [person.id, person]));
  const changed = await changedIds(db, snapshot.revision).execute();
  const before = byId(changed.length > 0 ? snapshot.staff : []);
  const now = byId(await readStaff(db, snapshot.revision));
  const departmentIds = await readDepartmentIds(db, snapshot.subCompanyId);
  return (
    changed.every(({staffId}) =>
      isEqual(before.get(staffId), now.get(staffId)),
    ) && isEqual([...departmentIds], [...snapshot.departmentIds])
  );
}
