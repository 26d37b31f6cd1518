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

function byName<Person extends Named>(people: Person[]): Map<string, Person[]> {
  const groups = new Map<string, Person[]>();
  for (const person of people) {
    const key = nameKey(person);
    const group = groups.get(key) ?? [];
    group.push(person);
    groups.set(key, group);
  }
  return groups;
}

/** Finds each row's person, by e-mail address and else by name. Nobody is given to two rows. */
export function matchPeople(
  people: FilePerson[],
  {staff, subCompanyId}: Known,
): Match[] {
  const staffByEmail = new Map(staff.map((known) => [known.email, known]));
  const emailsInFile = new Set(people.map(({email}) => email));
  const unclaimed = byName(
    staff.filter(
      (known) =>
        known.subCompanyId === subCompanyId &&
        !(known.email && emailsInFile.has(known.email)),
    ),
  );
  const {distinct, repeats} = dropRepeats(people);
  const rowsByName = byName(distinct.filter(({fault}) => !fault));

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
    const key = nameKey(person);
    const candidates = (unclaimed.get(key) ?? []).filter((known) =>
      couldBe(person, known),
    );
    const namesakesInFile = (rowsByName.get(key)?.length ?? 0) > 1;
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

/** Another address means another person, unless the phone is the same. A sign-in address never changes. */
function couldBe(person: FilePerson, known: KnownPerson): boolean {
  const samePhone = Boolean(person.phone) && person.phone === known.phone;
  return !person.email || !known.email || (samePhone && !known.authUserId);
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
