import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import {expect, test} from 'vitest';
import {startOffice} from '../support/office.js';

/** A kiosk's copy of the list, kept as the contract says. */
function copyAt(kiosk) {
  const people = new Map();
  let cursor = '';
  function apply(changes) {
    if (changes.reset) {
      people.clear();
    }
    changes.removed.forEach((id) => people.delete(id));
    changes.items.forEach((item) => people.set(item.id, item));
    cursor = changes.cursor;
    return changes;
  }
  return {
    apply,
    cursor: () => cursor,
    people: () => sortBy([...people.values()], 'id'),
    async sync() {
      const {more} = apply(await kiosk.get(`/staff?since=${cursor}`));
      return more ? this.sync() : this.people();
    },
  };
}

test('a kiosk gets only its own staff and only what a row shows; at a locked door, less', async () => {
  const {admin, subCompany, addStaff, addKiosk} = await startOffice();
  const annex = await admin.post('/sub-companies', {name: 'Annex'});
  await addStaff({subCompanyId: annex.id});
  const {id} = await addStaff({isIn: true, status: 'meeting'});
  const row = {
    id,
    subCompanyId: subCompany.id,
    firstName: 'Anna',
    lastName: 'Berg',
    department: null,
    photoUrl: null,
    hidden: false,
  };

  expect((await (await addKiosk()).get('/staff')).items).toEqual([
    {
      ...row,
      isIn: true,
      status: 'meeting',
      statusText: null,
      statusUntil: null,
    },
  ]);
  expect((await (await addKiosk({outside: true})).get('/staff')).items).toEqual(
    [row],
  );
});

test("events follow one another without a gap, and say nothing of another sub-company's people", async () => {
  const {admin, addStaff, addKiosk} = await startOffice();
  const annex = await admin.post('/sub-companies', {name: 'Annex'});
  const kiosk = await addKiosk();
  const socket = await kiosk.connect();
  const copy = copyAt(kiosk);
  await copy.sync();

  const stranger = await addStaff({subCompanyId: annex.id});
  const person = await addStaff();
  await admin.delete(`/staff/${stranger.id}`);
  await admin.patch(`/staff/${person.id}`, {subCompanyId: annex.id});
  await socket.event('staff.changed', ({removed}) =>
    removed.includes(person.id),
  );

  for (const {data} of socket.events.filter(
    ({type}) => type === 'staff.changed',
  )) {
    expect(data.from).toBe(copy.cursor());
    copy.apply(data);
  }
  expect(copy.people()).toEqual([]);
  expect(JSON.stringify(socket.events)).not.toContain(stranger.id);
});

test('a kiosk that is moved outside is told to drop its copy, and hears no more presence', async () => {
  const {admin, addStaff, addKiosk} = await startOffice();
  const person = await addStaff();
  const kiosk = await addKiosk();
  const socket = await kiosk.connect();

  await admin.patch(`/kiosks/${kiosk.id}`, {outside: true});
  expect(await socket.event('staff.changed')).toMatchObject({
    reset: true,
    more: true,
  });
  await admin.patch(`/staff/${person.id}`, {firstName: 'Renamed', isIn: true});
  const {items} = await socket.event(
    'staff.changed',
    (changes) => changes.items.length > 0,
  );
  expect(items[0].firstName).toBe('Renamed');
  expect(items[0]).not.toHaveProperty('isIn');
});

test('a locked door cannot tell who came or went from when their row is sent', async () => {
  const {admin, addStaff, addKiosk} = await startOffice();
  const [person, other] = [await addStaff(), await addStaff()];
  const door = await addKiosk({outside: true});
  const socket = await door.connect();
  const {cursor} = await door.get('/staff');

  await admin.patch(`/staff/${person.id}/status`, {
    isIn: true,
    status: 'meeting',
  });
  expect(await door.get(`/staff?since=${cursor}`)).toMatchObject({
    items: [],
    cursor,
  });
  await admin.patch(`/staff/${other.id}`, {lastName: 'Renamed'});
  expect(await socket.event('staff.changed')).toMatchObject({
    from: cursor,
    items: [{id: other.id}],
  });
});

test('a long list comes in pages, and a cursor that makes no sense starts it over', async () => {
  const {admin, subCompany, addKiosk} = await startOffice();
  const rows = times(4100, (index) => `Person,Number ${index}`);
  await admin.post(
    `/staff/import?subCompanyId=${subCompany.id}`,
    Buffer.from(['First name,Last name', ...rows].join('\n')),
  );
  const kiosk = await addKiosk();

  expect(await kiosk.get('/staff?since=2027-01-01')).toMatchObject({
    reset: true,
    more: true,
  });
  expect(await copyAt(kiosk).sync()).toHaveLength(4100);
});

test('after a large change a kiosk is told to fetch, and events then follow on again', async () => {
  const {admin, subCompany, addStaff, addKiosk} = await startOffice();
  const kiosk = await addKiosk();
  const socket = await kiosk.connect();
  const rows = times(150, (index) => `Person,Number ${index}`);
  await admin.post(
    `/staff/import?subCompanyId=${subCompany.id}`,
    Buffer.from(['First name,Last name', ...rows].join('\n')),
  );
  expect(await socket.event('staff.changed')).toMatchObject({
    more: true,
    items: [],
  });

  const copy = copyAt(kiosk);
  await copy.sync();
  const {id} = await addStaff();
  expect(await socket.event('staff.changed', ({more}) => !more)).toMatchObject({
    from: copy.cursor(),
    items: [{id}],
  });
});

test('after any run of changes, a copy kept by its cursor equals a fresh one', async () => {
  const office = await startOffice();
  const {admin} = office;
  const places = [office.subCompany.id];
  for (const name of ['Annex', 'Depot']) {
    places.push((await admin.post('/sub-companies', {name})).id);
  }
  const kiosk = await office.addKiosk();
  const copy = copyAt(kiosk);
  const pick = (list, n) => list[n % list.length];
  const some = async (path, n) =>
    pick(
      (await admin.get(path)).items.filter(({id}) => id !== admin.id),
      n,
    )?.id ?? 'none';
  const anyone = async (n) => `/staff/${await some('/staff/records', n)}`;
  const steps = [
    (n) => office.addStaff({subCompanyId: pick(places, n)}),
    (n) => office.addStaff({subCompanyId: pick(places, n), hidden: true}),
    async (n, m) =>
      admin.call('PATCH', await anyone(n), {subCompanyId: pick(places, m)}),
    async (n, m) =>
      admin.call('PATCH', await anyone(n), {
        departmentId: await some('/departments', m),
      }),
    async (n, m) =>
      admin.call('PATCH', `${await anyone(n)}/status`, {isIn: m % 2 === 0}),
    async (n) => admin.call('DELETE', await anyone(n)),
    (n) =>
      admin.post('/departments', {subCompanyId: pick(places, n), name: 'New'}),
    async (n, m) =>
      admin.call('PATCH', `/departments/${await some('/departments', n)}`, {
        name: `Name ${m}`,
      }),
    async (n) =>
      admin.call('DELETE', `/departments/${await some('/departments', n)}`),
    (n, m) =>
      admin.patch(`/kiosks/${kiosk.id}`, {
        subCompanyIds: [pick(places, n), pick(places, m)],
        outside: m % 3 === 0,
      }),
  ];

  const step = fc.tuple(fc.nat(steps.length - 1), fc.nat(50), fc.nat(50));
  for (const run of fc.sample(fc.array(step, {maxLength: 8}), {
    seed: 2027,
    numRuns: 40,
  })) {
    for (const [index, n, m] of run) {
      await steps[index](n, m);
    }
    expect(await copy.sync()).toEqual(await copyAt(kiosk).sync());
  }
  expect(copy.people().length).toBeGreaterThan(0);
});
