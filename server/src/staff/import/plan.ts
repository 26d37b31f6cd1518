import type {
  ImportedRow,
  ImportReport,
  SkipCause,
  SkippedRow,
} from '@reception/core/api/staffImport';
import {fold} from '@reception/core/directory/fold';
import {fullName, type Named} from '@reception/core/text/names';
import {matchPeople} from './matching';
import type {Fault, FilePerson} from './people';

/** The fields that an import sets. */
export interface Details extends Named {
  email: string | null;
  phone: string | null;
  department: string | null;
  hidden: boolean;
}

export interface KnownPerson extends Details {
  id: string;
  subCompanyId: string | null;
  departmentId: string | null;
  authUserId: string | null;
}

export interface Known {
  subCompanyId: string;
  /** Of every sub-company, since an e-mail address is unique across them. */
  staff: KnownPerson[];
  /** The names of this sub-company's departments. */
  departments: string[];
}

export interface Plan {
  report: ImportReport;
  create: Details[];
  update: {existing: KnownPerson; details: Details}[];
}

const REASONS: Record<SkipCause, string> = {
  no_name: 'A first and a last name are needed',
  guest: 'A guest account',
  disabled: 'The account is disabled',
  bad_phone: 'Not a phone number that can be dialled',
  bad_email: 'Not an e-mail address',
  bad_value: 'This cell cannot be read',
  repeated: 'The same person is on an earlier row',
  ambiguous:
    'Several people have this name, and no e-mail address tells which is meant',
  other_sub_company:
    'This e-mail address belongs to someone in another sub-company',
};

export function planImport(people: FilePerson[], known: Known): Plan {
  const departments = new Map(
    known.departments.map((name) => [fold(name), name]),
  );
  const hiddenNames = new Set(
    known.staff
      .filter(({hidden}) => hidden)
      .map((person) => fold(fullName(person))),
  );
  const newDepartments: string[] = [];
  const skipped: SkippedRow[] = [];
  const rows: ImportedRow[] = [];
  const create: Plan['create'] = [];
  const update: Plan['update'] = [];

  function departmentNamed(name: string): string {
    const existing = departments.get(fold(name));
    if (!existing) {
      departments.set(fold(name), name);
      newDepartments.push(name);
    }
    return existing ?? name;
  }

  for (const {person, existing, fault} of matchPeople(people, known)) {
    if (fault) {
      skipped.push(skippedRow(person, fault, existing));
      continue;
    }
    const {row, firstName, lastName, email, phone} = person;
    // A namesake may well be the hidden person, under another address.
    const mayBeHidden = !existing && hiddenNames.has(fold(fullName(person)));
    const hidden = person.hidden ?? (mayBeHidden || undefined);
    const department = person.department && departmentNamed(person.department);
    const details = merge({...person, department, hidden}, existing);
    let action: ImportedRow['action'] = 'unchanged';
    if (!existing) {
      action = 'created';
      create.push(details);
    } else if (existing.subCompanyId === null || differs(details, existing)) {
      action = 'updated';
      update.push({existing, details});
    }
    rows.push({
      row,
      action,
      firstName,
      lastName,
      email,
      phone,
      department,
      hidden,
    });
  }

  const counts = {
    created: create.length,
    updated: update.length,
    unchanged: rows.length - create.length - update.length,
  };
  return {report: {...counts, skipped, rows, newDepartments}, create, update};
}

/** An empty cell erases nothing: exports often lack the mobile that an admin has since typed in. */
function merge(person: FilePerson, existing?: KnownPerson): Details {
  const keepsName =
    existing && person.wasSplit && fullName(person) === fullName(existing);
  const {firstName, lastName} = keepsName ? existing : person;
  return {
    firstName,
    lastName,
    email: person.email ?? existing?.email ?? null,
    phone: person.phone ?? existing?.phone ?? null,
    department: person.department ?? existing?.department ?? null,
    hidden: person.hidden ?? existing?.hidden ?? false,
  };
}

function differs(details: Details, existing: Details): boolean {
  return (Object.keys(details) as (keyof Details)[]).some(
    (field) => details[field] !== existing[field],
  );
}

function skippedRow(
  person: FilePerson,
  {cause, value}: Fault,
  existing?: KnownPerson,
): SkippedRow {
  return {
    row: person.row,
    reason: value ? `${REASONS[cause]}: ${value}` : REASONS[cause],
    cause,
    name: fullName(person).trim(),
    value,
    staffId: existing?.id ?? null,
  };
}
