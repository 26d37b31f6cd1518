import {MINUTE_MS} from '@reception/core/time/durations';
import {expect, test} from 'vitest';
import {storedReader} from '../access/scene.js';
import {startOffice} from '../support/office.js';

test('new staff are employees, not in, available and visible, with no channels', async () => {
  const {admin, subCompany} = await startOffice();
  expect(
    await admin.post('/staff', {
      subCompanyId: subCompany.id,
      firstName: 'Al',
      lastName: 'Ek',
    }),
  ).toMatchObject({
    role: 'employee',
    isIn: false,
    status: 'available',
    hidden: false,
    channels: [],
    authUserId: null,
  });
});

test('the server lapses a status, and tells the kiosks', async () => {
  const office = await startOffice();
  await office.addStaff({
    status: 'meeting',
    statusUntil: new Date(office.clock.now() + MINUTE_MS).toISOString(),
  });
  const socket = await (await office.addKiosk()).connect();
  await office.advance(MINUTE_MS);
  expect((await socket.event('staff.changed')).items).toMatchObject([
    {status: 'available', statusUntil: null},
  ]);
});

test("a deleted person's details are erased, and their visits and tickets stay", async () => {
  const office = await startOffice();
  const {admin} = office;
  const host = await office.addUser({firstName: 'Hanna', lastName: 'Hostling'});
  const kiosk = await office.addKiosk();
  await host.put('/me/quick-replies', {
    items: [{text: {en: 'Hanna is coming'}}],
  });
  const visit = await kiosk.visit(host);
  await host.post(`/visits/${visit.id}/reply`, {text: 'Coming'});
  const ticket = await kiosk.post('/parking', {
    plate: 'ABC-123',
    hostId: host.id,
  });
  await admin.delete(`/staff/${host.id}`);

  const former = {hostId: host.id, hostName: null};
  expect(await admin.get(`/visits/${visit.id}`)).toMatchObject({
    ...former,
    repliedByName: null,
  });
  expect(await admin.get(`/parking/${ticket.id}`)).toMatchObject(former);
  const stored = String(await (await storedReader(office))());
  expect(
    ['Hanna', 'Hostling', host.email, host.phone].filter((detail) =>
      stored.includes(detail),
    ),
  ).toEqual([]);
});

test('a sub-company stays while it has staff or kiosks, and says which', async () => {
  const {admin, addStaff, addKiosk, subCompany} = await startOffice();
  const [person, kiosk] = [await addStaff(), await addKiosk()];
  const remove = () => admin.call('DELETE', `/sub-companies/${subCompany.id}`);
  expect((await remove()).body.error.code).toBe('has_staff');
  await admin.delete(`/staff/${person.id}`);
  expect((await remove()).body.error.code).toBe('has_kiosks');
  await admin.delete(`/kiosks/${kiosk.id}`);
  expect((await remove()).status).toBe(204);
});
