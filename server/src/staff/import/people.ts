import {newDepartment} from '@reception/core/api/departments';
import {email as emailAddress} from '@reception/core/api/fields';
import {staffFields} from '@reception/core/api/staff';
import type {SkipCause} from '@reception/core/api/staffImport';
import {fold} from '@reception/core/directory/fold';
import {fullName, type Named} from '@reception/core/text/names';
import mapValues from 'lodash/mapValues';
import {isMobile, readPhone} from '../phoneNumber';
import {bare, type Field} from './headings';
import {readName} from './names';
import type {Table} from './table';

export interface Fault {
  cause: SkipCause;
  value: string | null;
}

/** A field is absent when the file lacks its column, and null when its cell is empty. */
export interface FilePerson extends Named {
  row: number;
  wasSplit: boolean;
  email?: string | null;
  phone?: string | null;
  department?: string | null;
  hidden?: boolean;
  fault?: Fault;
}

type Cells = Partial<Record<Field, string>>;
type Refuse = (cause: SkipCause, value?: string) => undefined;

const words = (list: string): Set<string> => new Set(list.split(' '));
const YES = words(
  'yes y true 1 x ja j sant sann sand kylla tosi wahr oui vrai si verdadero',
);
const NO = words(
  'no n false 0 nej nei falskt usann falsk ei epatosi nein falsch non faux falso',
);
const GONE = words(
  'suspended archived disabled inactive deactivated blocked deleted terminated inaktiv avslutad sluttet fratradt passiivinen deaktiviert gesperrt ausgeschieden inactif suspendu inactivo suspendido',
);
const NOTHING = /^(\p{Pd}+|[Nn]\/[Aa]|NULL|null|\\N)$/u;
// A spreadsheet's error, or a letter lost when the file was saved.
const DAMAGED = /^#.+[!?]$|^#N\/A$|\ufffd/;
// An address, a remark or a total, where a name should be.
const NOT_A_NAME = /^#|[@:]/;
const LONGEST_QUOTE = 100;

export function readPeople(
  {columns, width, rows}: Table,
  country: string | null,
): FilePerson[] {
  return rows.map(({row, cells}) => {
    const person = readPerson(
      row,
      mapValues(columns, (index = 0) => tidy(cells[index] ?? '')),
      country,
    );
    // An unquoted delimiter has pushed the cells out of their columns.
    const surplus = cells.slice(width).find((cell) => cell.trim());
    return surplus ? {...person, fault: fault('bad_value', surplus)} : person;
  });
}

function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .trim();
}

function fault(cause: SkipCause, value?: string): Fault {
  return {cause, value: value?.slice(0, LONGEST_QUOTE) ?? null};
}

function readPerson(
  row: number,
  cells: Cells,
  country: string | null,
): FilePerson {
  let firstFault: Fault | undefined;
  const refuse: Refuse = (cause, value) => {
    firstFault ??= fault(cause, value);
  };
  const given: Cells = mapValues(cells, (cell = '') =>
    NOTHING.test(cell) ? '' : cell,
  );
  const {firstName, lastName, wasSplit} = readName(given);

  checkAccount(given, refuse);
  checkName({firstName, lastName}, refuse);
  const details = {
    email: readEmail(given.email, refuse),
    phone: readWorkPhone(given, country, refuse),
    department: readDepartment(given.department, refuse),
    hidden: readHidden(cells, refuse),
  };
  return {
    row,
    firstName: firstName.slice(0, LONGEST_QUOTE),
    lastName: lastName.slice(0, LONGEST_QUOTE),
    wasSplit,
    ...details,
    fault: firstFault,
  };
}

function checkAccount(cells: Cells, refuse: Refuse): void {
  if (
    bare(cells.userType ?? '') === 'guest' ||
    /#EXT#@/i.test(cells.email ?? '')
  ) {
    refuse('guest');
  }
  if (
    readYesNo(cells.enabled, refuse) === false ||
    readYesNo(cells.blocked, refuse) === true ||
    GONE.has(bare(cells.status ?? ''))
  ) {
    refuse('disabled');
  }
}

function checkName(name: Named, refuse: Refuse): void {
  for (const part of ['firstName', 'lastName'] as const) {
    if (!name[part] || NOT_A_NAME.test(name[part])) {
      refuse('no_name', fullName(name).trim() || undefined);
    } else if (
      DAMAGED.test(name[part]) ||
      !staffFields.shape[part].safeParse(name[part]).success
    ) {
      refuse('bad_value', name[part]);
    }
  }
}

function readEmail(
  cell: string | undefined,
  refuse: Refuse,
): FilePerson['email'] {
  if (!cell) {
    return cell === undefined ? undefined : null;
  }
  const address = cell
    .replace(/^[^<@]*<([^<>]*)>$/, '$1')
    .replace(/^(mailto|smtp):|;$/gi, '');
  return emailAddress.safeParse(address).data ?? refuse('bad_email', cell);
}

function readWorkPhone(
  {mobile, phone}: Cells,
  country: string | null,
  refuse: Refuse,
): FilePerson['phone'] {
  const cell = mobile ?? phone;
  if (cell) {
    return readPhone(cell, country) ?? refuse('bad_phone', cell);
  }
  // Beside a column of mobiles, the other number is often a switchboard, which takes no SMS.
  const other = phone && readPhone(phone, country);
  if (other && isMobile(other)) {
    return other;
  }
  return cell === undefined ? undefined : null;
}

function readDepartment(
  cell: string | undefined,
  refuse: Refuse,
): FilePerson['department'] {
  if (!cell) {
    return cell === undefined ? undefined : null;
  }
  const readable =
    !DAMAGED.test(cell) && newDepartment.shape.name.safeParse(cell).success;
  return readable ? cell : refuse('bad_value', cell);
}

function readHidden(cells: Cells, refuse: Refuse): boolean | undefined {
  const hidden = readYesNo(cells.hidden, refuse);
  // In a column of ticks for who is visible, an empty cell is a no.
  const visible =
    cells.visible === '' ? false : readYesNo(cells.visible, refuse);
  return visible === undefined ? hidden : hidden || !visible;
}

function readYesNo(
  cell: string | undefined,
  refuse: Refuse,
): boolean | undefined {
  if (!cell) {
    return undefined;
  }
  const word = fold(cell);
  return YES.has(word) || (NO.has(word) ? false : refuse('bad_value', cell));
}
