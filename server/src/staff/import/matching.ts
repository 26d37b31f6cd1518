import {fold} from '@reception/core/directory/fold';
import {fullName, type Named} from '@reception/core/text/names';
import type {Fault, FilePerson} from './people';
import type {Known, KnownPerson} from './plan';

export interface Match {
  person: FilePerson;
  existing?: KnownPerson;
  fault?: Fault;
}

const nameKey = (person: Named): string => fold(fullName(person));

/** Remembers two of each kind, which is enough to tell one from several. */
function index<Item>(
  items: Item[],
  keysOf: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      groups.set(key, [item, ...(groups.get(key) ?? []).slice(0, 1)]);
    }
  }
  return groups;
}

// A row with a new address is another person, unless this one has none or has the same phone.
// An address that someone signs in with is never replaced.
function keysOfKnown(known: KnownPerson): string[] {
  const name = nameKey(known);
  if (!known.email) {
    return [name, `${name}\nno address`];
  }
  return known.phone && !known.authUserId
    ? [name, `${name}\n${known.phone}`]
    : [name];
}

function keysOfRow(person: FilePerson): string[] {
  const name = nameKey(person);
  return person.email
    ? [`${name}\nno address`, `${name}\n${person.phone}`]
    : [name];
}

/** Finds each row's person, by e-mail address and else by name. Nobody is given to two rows. */
export function matchPeople(
  people: FilePerson[],
  {staff, subCompanyId}: Known,
): Match[] {
  const staffByEmail = new Map(staff.map((known) => [known.email, known]));
  const emailsInFile = new Set(people.map(({email}) => email));
  const unclaimed = index(
    staff.filter(
      (known) =>
        known.subCompanyId === subCompanyId &&
        !(known.email && emailsInFile.has(known.email)),
    ),
    keysOfKnown,
  );
  const {distinct, repeats} = dropRepeats(people);
  const rowsByName = index(
    distinct.filter(({fault}) => !fault),
    (person) => [nameKey(person)],
  );

  function match(person: FilePerson): Match {
    const {email, fault} = person;
    const owner = email ? staffByEmail.get(email) : undefined;
    if (owner) {
      const elsewhere = (owner.subCompanyId ?? subCompanyId) !== subCompanyId;
      return {
        person,
        existing: owner,
        fault:
          fault ??
          (elsewhere
            ? {cause: 'other_sub_company', value: owner.email}
            : undefined),
      };
    }
    const candidates = keysOfRow(person).flatMap(
      (key) => unclaimed.get(key) ?? [],
    );
    const namesakesInFile = (rowsByName.get(nameKey(person))?.length ?? 0) > 1;
    const unclear =
      candidates.length > 1 ||
      (namesakesInFile && (!email || candidates.length > 0));
    return unclear
      ? {person, fault: fault ?? {cause: 'ambiguous', value: null}}
      : {person, existing: candidates[0], fault};
  }

  return [...distinct.map(match), ...repeats].sort(
    (one, other) => one.person.row - other.person.row,
  );
}

function dropRepeats(people: FilePerson[]): {
  distinct: FilePerson[];
  repeats: Match[];
} {
  const firstRows = new Map<string | number, FilePerson>();
  const repeats: Match[] = [];
  for (const person of people) {
    const {row, email, phone, department, fault} = person;
    const key = fault
      ? row
      : (email ?? [nameKey(person), phone, department].join('\n'));
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, person);
      continue;
    }
    repeats.push({person, fault: {cause: 'repeated', value: email ?? null}});
    if (person.hidden) {
      firstRows.set(key, {...first, hidden: true});
    }
  }
  return {distinct: [...firstRows.values()], repeats};
}
