import fc from 'fast-check';
import {expect, test} from 'vitest';
import {planImport} from '../../src/staff/import/plan';

const ANNA = {firstName: 'Anna', lastName: 'Berg'};
const PHONE = '+46701740605';

const known = (fields) => ({
  id: 'anna',
  subCompanyId: 'here',
  ...ANNA,
  email: null,
  phone: null,
  department: null,
  hidden: false,
  authUserId: null,
  ...fields,
});

const plan = (rows, staff = [], departments = []) =>
  planImport(
    rows.map((fields, index) => ({
      row: index + 2,
      ...ANNA,
      wasSplit: false,
      ...fields,
    })),
    {subCompanyId: 'here', staff, departments},
  );

const outcomes = ({report}) =>
  [...report.rows, ...report.skipped]
    .sort((a, b) => a.row - b.row)
    .map(({action, cause}) => action ?? cause);

const A = 'a@example.com';
const B = 'b@example.com';

test.each([
  [
    'the address finds someone renamed',
    [{email: A, lastName: 'Ek'}],
    [{email: A}],
    ['updated'],
  ],
  ['the name finds someone with no address', [{email: A}], [{}], ['updated']],
  [
    'the name finds someone when the row has no address',
    [{}],
    [{email: A}],
    ['unchanged'],
  ],
  ['another address is a namesake', [{email: B}], [{email: A}], ['created']],
  [
    'another address with the same phone is the same person',
    [{email: B, phone: PHONE}],
    [{email: A, phone: PHONE}],
    ['updated'],
  ],
  [
    'a sign-in address is never replaced',
    [{email: B, phone: PHONE}],
    [{email: A, phone: PHONE, authUserId: 'account'}],
    ['created'],
  ],
  [
    'namesakes with addresses are two people',
    [{email: A}, {email: B}],
    [],
    ['created', 'created'],
  ],
  [
    'a row that fits two people',
    [{}],
    [{email: A}, {id: 'other', email: B}],
    ['ambiguous'],
  ],
  [
    'two rows that fit one person',
    [{email: A}, {email: B}],
    [{}],
    ['ambiguous', 'ambiguous'],
  ],
  ['a row given twice', [{}, {}], [], ['created', 'repeated']],
  [
    'an address in another sub-company',
    [{email: A}],
    [{email: A, subCompanyId: 'there'}],
    ['other_sub_company'],
  ],
  [
    'a namesake in another sub-company',
    [{}],
    [{subCompanyId: 'there'}],
    ['created'],
  ],
  [
    'the first admin joins the sub-company',
    [{email: A}],
    [{email: A, subCompanyId: null}],
    ['updated'],
  ],
  [
    'empty cells erase nothing',
    [{email: null, phone: null, department: null}],
    [{email: A, phone: PHONE, department: 'Sales', hidden: true}],
    ['unchanged'],
  ],
  [
    "one name cell keeps an admin's split",
    [{firstName: 'Ana Ruiz', lastName: 'Gil', wasSplit: true}],
    [{firstName: 'Ana', lastName: 'Ruiz Gil'}],
    ['unchanged'],
  ],
])('%s', (_, rows, staff, expected) => {
  expect(outcomes(plan(rows, staff.map(known)))).toEqual(expected);
});

test('someone hidden on either of two rows is hidden', () => {
  const {create} = plan([
    {email: A, hidden: false},
    {email: A, hidden: true},
  ]);
  expect(create).toMatchObject([{hidden: true}]);
});

test('a disabled account points at the person, and changes nothing', () => {
  const {report, update} = plan(
    [{email: A, fault: {cause: 'disabled', value: null}}],
    [known({email: A})],
  );
  expect(report.skipped).toMatchObject([{cause: 'disabled', staffId: 'anna'}]);
  expect(update).toEqual([]);
});

test('a department is created once, however it is spelt', () => {
  const rows = ['SALES', 'Légal', 'legal'].map((department, index) => ({
    lastName: `Berg ${index}`,
    department,
  }));
  const {report, create} = plan(rows, [], ['Sales']);
  expect(report.newDepartments).toEqual(['Légal']);
  expect(create.map(({department}) => department)).toEqual([
    'Sales',
    'Légal',
    'Légal',
  ]);
});

test('a second import of any file changes nothing, and no address is shared', () => {
  const row = fc.record({
    lastName: fc.constantFrom('Berg', 'BERG', 'Ek'),
    email: fc.constantFrom(null, A, B, 'c@example.com'),
    phone: fc.constantFrom(null, PHONE),
    hidden: fc.constantFrom(undefined, true, false),
  });
  const apply = (staff, rows) => {
    const {create, update} = plan(rows, staff);
    return [
      ...staff.map((person) => ({
        ...person,
        ...update.find(({existing}) => existing === person)?.details,
      })),
      ...create.map((details, index) =>
        known({...details, id: staff.length + index}),
      ),
    ];
  };
  fc.assert(
    fc.property(
      fc.array(row, {maxLength: 5}),
      fc.array(row, {maxLength: 5}),
      (earlier, rows) => {
        const staff = apply(apply([], earlier), rows);
        const emails = staff.map(({email}) => email).filter(Boolean);
        expect(new Set(emails).size).toBe(emails.length);
        expect(apply(staff, rows)).toEqual(staff);
      },
    ),
    {seed: 6, numRuns: 2000},
  );
});
