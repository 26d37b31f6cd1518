import {randomUUID} from 'node:crypto';
import type {Channel} from '@reception/core/api/staff';
import {fold} from '@reception/core/directory/fold';
import type {Language} from '@reception/core/text/languages';
import {hasAddress} from '@reception/core/visits/routing';
import chunk from 'lodash/chunk';
import type {Tx} from '../../database/database';
import type {DepartmentRow, StaffRow} from '../../database/tables';
import {logStaffChanges} from '../changeLog';
import {blankPerson, staffRow} from '../person';
import type {Snapshot} from './known';
import type {Details, KnownPerson, Plan} from './plan';

const ROWS_PER_STATEMENT = 200;
const FIRST_CHANNELS: Channel[] = ['sms', 'email'];
const UPDATED_COLUMNS = [
  'subCompanyId',
  'departmentId',
  'firstName',
  'lastName',
  'sortName',
  'email',
  'phone',
  'hidden',
] as const;

export interface Rows {
  departments: DepartmentRow[];
  /** Of someone who exists, only the columns that an import sets are used. */
  staff: StaffRow[];
  /** The ids of those whose e-mail address changes. */
  readdressed: string[];
}

export function toRows(
  {create, update, report}: Plan,
  {subCompanyId, departmentIds}: Snapshot,
  language: Language,
): Rows {
  const departments = report.newDepartments.map((name) => ({
    id: randomUUID(),
    subCompanyId,
    name,
    sortName: fold(name),
  }));
  const ids = new Map<string | null, string>(departmentIds);
  departments.forEach(({id, name}) => ids.set(name, id));

  function toRow(
    {department, ...details}: Details,
    existing?: KnownPerson,
  ): StaffRow {
    const person = Object.assign(
      blankPerson(existing?.id ?? randomUUID(), language),
      details,
    );
    person.subCompanyId = subCompanyId;
    person.departmentId =
      existing?.department === department
        ? existing.departmentId
        : (ids.get(department) ?? null);
    person.channels = FIRST_CHANNELS.filter((channel) =>
      hasAddress(person, channel),
    );
    return staffRow(person);
  }

  return {
    departments,
    staff: [
      ...update.map(({details, existing}) => toRow(details, existing)),
      ...create.map((details) => toRow(details)),
    ],
    readdressed: update
      .filter(({details, existing}) => details.email !== existing.email)
      .map(({existing}) => existing.id),
  };
}

export async function storeRows(
  tx: Tx,
  {departments, staff, readdressed}: Rows,
): Promise<void> {
  for (const rows of chunk(departments, ROWS_PER_STATEMENT)) {
    await tx.db.insertInto('department').values(rows).execute();
  }
  for (const rows of chunk(staff, ROWS_PER_STATEMENT)) {
    await tx.db
      .insertInto('staff')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) =>
            Object.fromEntries(
              UPDATED_COLUMNS.map((column) => [
                column,
                eb.ref(`excluded.${column}`),
              ]),
            ),
          ),
      )
      .execute();
  }
  // A link that went to the old address must not open the account.
  for (const ids of chunk(readdressed, ROWS_PER_STATEMENT)) {
    await tx.db.deleteFrom('invitation').where('staffId', 'in', ids).execute();
  }
  await logStaffChanges(tx, staff);
}
