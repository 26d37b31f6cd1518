import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {isCurrent, takeSnapshot} from '../../src/staff/import/known';
import {readPeople} from '../../src/staff/import/people';
import {importPeople} from '../../src/staff/import/routes';
import {readTable} from '../../src/staff/import/table';
import {startOffice} from '../support/office.js';
import {csv, EXPORTS, SAME_PERSON} from './staffFiles';

async function startImporting() {
  const office = await startOffice();
  const path = `/staff/import?subCompanyId=${office.subCompany.id}`;
  return {
    ...office,
    path,
    // What the route does, but without a reader process for each file.
    send: async (file) =>
      importPeople(
        office.services,
        readPeople(await readTable(await file), 'SE'),
        {subCompanyId: office.subCompany.id},
      ),
    people: async () =>
      (await office.admin.get('/staff/records')).items.filter(
        ({role}) => role !== 'admin',
      ),
  };
}

test('however the file was saved, it is the same one person', async () => {
  const {send, people} = await startImporting();
  for (const [form, file] of Object.entries(SAME_PERSON)) {
    expect(await send(file()), form).toMatchObject({
      updated: 0,
      skipped: [],
      rows: [{firstName: 'Åsa', lastName: 'Öberg'}],
    });
  }
  expect(await people()).toMatchObject([
    {
      firstName: 'Åsa',
      lastName: 'Öberg',
      role: 'employee',
      channels: [],
      hidden: false,
      isIn: false,
      status: 'available',
    },
  ]);
});

test.each(Object.entries(EXPORTS))(
  'an export from %s',
  async (_, {file, skipped}) => {
    const {send, people} = await startImporting();
    const report = await send(file);
    expect(report.skipped.map(({cause}) => cause)).toEqual(skipped);
    expect(JSON.stringify(report)).not.toContain('hunter2');
    expect(await people()).toMatchObject([
      {
        firstName: 'Åsa',
        lastName: 'Öberg',
        email: 'asa@example.com',
        phone: '+46701740605',
        departmentName: 'Sales',
        channels: ['sms', 'email'],
        hidden: false,
      },
    ]);
  },
);

test('phones are read as typed, and a rounded one skips its row', async () => {
  const {send, people} = await startImporting();
  const phones = [
    '070-174 06 05',
    '701740605',
    '46701740605',
    "'+46701740605",
    '4.67017E+10',
  ];
  const {skipped} = await send(
    csv(
      'Name;Phone',
      ...phones.map((phone, index) => `Al Ek${index};${phone}`),
    ),
  );
  expect(skipped).toMatchObject([
    {
      row: 6,
      cause: 'bad_phone',
      reason: expect.stringContaining('4.67017E+10'),
    },
  ]);
  expect((await people()).map(({phone}) => phone)).toEqual(
    Array(4).fill('+46701740605'),
  );
});

test('a preview stores nothing, and says what the import then does', async () => {
  const {path, people, admin, addKiosk} = await startImporting();
  const socket = await (await addKiosk()).connect();
  const file = csv(
    'Name;Department;Hidden',
    'Sara Lind;Legal;yes',
    'Bo Ek;Legal;perhaps',
  );
  const preview = await admin.post(`${path}&dryRun=true`, file);
  expect(preview).toMatchObject({
    created: 1,
    newDepartments: ['Legal'],
    skipped: [{row: 3}],
  });
  expect(await people()).toEqual([]);
  expect((await admin.get('/departments')).items).toEqual([]);

  expect(await admin.post(path, file)).toEqual(preview);
  expect((await socket.event('staff.changed')).items).toMatchObject([
    {lastName: 'Lind', department: 'Legal', hidden: true},
  ]);
});

test('an update changes only what the file holds, and deletes nobody', async () => {
  const {send, people, admin, anyone, addUser, addStaff, subCompany} =
    await startImporting();
  const department = await admin.post('/departments', {
    subCompanyId: subCompany.id,
    name: 'Desk',
  });
  const rita = await addUser({
    firstName: 'Rita',
    role: 'receptionist',
    channels: ['call'],
    hidden: true,
    isIn: true,
    language: 'fi',
    departmentId: department.id,
  });
  const moved = await addStaff({firstName: 'Moa'});
  const {token} = await admin.post(`/staff/${moved.id}/invitation`);
  await addStaff({firstName: 'Absent'});
  const [absent, moa, before] = await people();

  const report = await send(
    csv(
      'Name;Email;Mobile',
      `Rita Ek;${rita.email.toUpperCase()};`,
      `Moa Berg;new@example.com;${moa.phone}`,
    ),
  );
  expect(report).toMatchObject({created: 0, updated: 2});
  expect(await people()).toEqual([
    absent,
    {...moa, email: 'new@example.com'},
    {...before, lastName: 'Ek'},
  ]);
  expect(
    (
      await anyone.call('POST', '/auth/password', {
        token,
        password: 'a long password',
      })
    ).status,
  ).toBe(404);
});

test('the same file sent twice at once doubles nobody', async () => {
  const {send, people, admin} = await startImporting();
  const file = csv('Name;Department', 'Al Ek;Sales', 'Bo Ek;Sales');
  await Promise.all([send(file), send(file)]);
  expect(await people()).toHaveLength(2);
  expect((await admin.get('/departments')).items).toHaveLength(1);
});

test('a plan goes stale with an edit, but not with someone coming in', async () => {
  const {admin, addStaff, subCompany, services} = await startImporting();
  const {db} = services.database;
  const {id} = await addStaff();
  const changes = [
    [true, () => admin.patch(`/staff/${id}/status`, {isIn: true})],
    [false, () => admin.patch(`/staff/${id}`, {hidden: true})],
    [
      false,
      () =>
        admin.post('/departments', {subCompanyId: subCompany.id, name: 'New'}),
    ],
    [false, () => addStaff()],
    [false, () => admin.delete(`/staff/${id}`)],
  ];
  for (const [current, change] of changes) {
    const snapshot = await takeSnapshot(db, subCompany.id);
    await change();
    expect(await isCurrent(db, snapshot), String(change)).toBe(current);
  }
});

test('an import that fails on its last row leaves nothing behind', async () => {
  const {admin, path, people, services} = await startImporting();
  await sql`create unique index "oneEach" on "staff" ("phone")`.execute(
    services.database.db,
  );
  const rows = Array.from(
    {length: 500},
    (_, index) => `Al Ek${index};Sales;0701740${100 + (index % 499)}`,
  );
  expect(
    (await admin.call('POST', path, csv('Name;Department;Phone', ...rows)))
      .status,
  ).toBe(500);
  expect(await people()).toEqual([]);
  expect((await admin.get('/departments')).items).toEqual([]);
});

test('a refusal names its cause', async () => {
  const {admin, path} = await startImporting();
  const refusal = async (to, file) =>
    (await admin.call('POST', to, file)).body.error;
  expect(await refusal(path, csv('Name', '"Al Ek', 'Bo Ek'))).toMatchObject({
    code: 'broken_quotes',
    message: expect.stringContaining('row 2'),
  });
  expect(
    await refusal('/staff/import?subCompanyId=gone', csv('Name')),
  ).toMatchObject({code: 'unknown_reference'});
});
