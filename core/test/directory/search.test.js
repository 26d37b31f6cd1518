import {describe, expect, test} from 'vitest';
import {canBeRevealed, searchAtKiosk} from '../../src/directory/kioskSearch';
import {markMatches} from '../../src/directory/marks';
import {readQuery} from '../../src/directory/query';
import {StaffIndex} from '../../src/directory/staffIndex';
import {fullName} from '../../src/text/names';
import {CASES, isListed} from './cases';

const indexOf = (...rows) =>
  new StaffIndex(
    rows.map(
      ([firstName, lastName, department = null, hidden = false], id) => ({
        id: `${id}`,
        firstName,
        lastName,
        department,
        hidden,
      }),
    ),
  );

const namesIn = (matches) => matches.people.map(fullName);

test.each(CASES)(
  '$person.firstName $person.lastName (hidden: $person.hidden) is listed for $query: $listed',
  (row) => expect(isListed(row)).toBe(row.listed),
);

describe('order', () => {
  const index = indexOf(
    ['Zoe', 'Ek', 'Sales'],
    ['Adam', 'Ek', 'Sales'],
    ['Bo', 'Salo'],
    ['Sally', 'Ek'],
    ['Sal', 'Berg'],
    ['Salma', 'Aziz', null, true],
  );

  test('is the start of the full name, then names, then departments', () => {
    expect(namesIn(index.search('sal', {limit: 50}))).toEqual([
      'Sal Berg',
      'Sally Ek',
      'Bo Salo',
      'Adam Ek',
      'Zoe Ek',
    ]);
  });

  test('is by name for an empty query, which lists only visible staff', () => {
    expect(namesIn(index.search(' ', {limit: 50, hiddenMinChars: 1}))).toEqual([
      'Adam Ek',
      'Bo Salo',
      'Sal Berg',
      'Sally Ek',
      'Zoe Ek',
    ]);
  });

  test('a full page does not betray a hidden person behind it', () => {
    expect(index.search('sal', {limit: 5, hiddenMinChars: 4}).more).toBe(false);
    expect(index.search('sal', {limit: 5, hiddenMinChars: 3}).more).toBe(true);
  });
});

describe('a locked door', () => {
  const index = indexOf(['Æsa', 'Dahl']);
  const rules = {hiddenMinChars: 4, outside: true};

  test.each(['', 'd', 'd.', ' d ', '--', "d'", 'Æ'])(
    'lists nobody for %j',
    (query) => {
      expect(searchAtKiosk(index, query, rules, 50)).toBeNull();
    },
  );

  test('lists from two letters', () => {
    expect(namesIn(searchAtKiosk(index, 'da', rules, 50))).toEqual([
      'Æsa Dahl',
    ]);
  });
});

test('a hidden name that is too short can never be revealed', () => {
  expect(canBeRevealed('Bo Ek', 5)).toBe(true);
  expect(canBeRevealed("Bo E'k", 6)).toBe(false);
});

test.each([
  ['Sara', 'sa', '[Sa]ra'],
  ['Sara', 'ra', 'Sara'],
  ['Sara', '', 'Sara'],
  ['Müller', 'muel', '[Mül]ler'],
  ['Mueller', 'mül', '[Muel]ler'],
  ['Mu\u0308ller', 'mu', '[Mu\u0308]ller'],
  ['Røed', 'rø', '[Rø]ed'],
  ['Groß', 'gros', '[Groß]'],
  ["O'Neil", 'one', "[O'Ne]il"],
  ["O'Neil", 'ne', "O'[Ne]il"],
  ['van der Berg', 'vanderb', '[van der B]erg'],
  ['van der Berg', 'be v', '[v]an der [Be]rg'],
  ['Anne-Marie', 'anne-m', '[Anne-M]arie'],
])('%s is marked for %j as %s', (text, query, marked) => {
  const parts = markMatches(text, readQuery(query));
  expect(
    parts.map((part) => (part.matched ? `[${part.text}]` : part.text)).join(''),
  ).toBe(marked);
});
