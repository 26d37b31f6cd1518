import {CLOSE_UNAUTHENTICATED} from '@reception/core/api/events';
import {MINUTE_MS} from '@reception/core/time/durations';
import {expect, test} from 'vitest';
import {startOffice} from '../support/office.js';

const pair = async ({anyone}, code) =>
  (await anyone.call('POST', '/kiosks/pair', {code})).status;

test('a pairing code has no look-alikes, ignores case and works once', async () => {
  const office = await startOffice();
  const kiosks = await Promise.all(
    Array.from({length: 30}, () => office.addUnpairedKiosk()),
  );
  kiosks.forEach(({pairingCode}) =>
    expect(pairingCode).toMatch(/^[^0OQ1IL2Z5S8BUV]{6}$/),
  );
  const code = kiosks[0].pairingCode.toLowerCase();
  expect(
    (await Promise.all([pair(office, code), pair(office, code)])).sort(),
  ).toEqual([200, 404]);
});

test('a pairing code lasts 15 minutes', async () => {
  const office = await startOffice();
  const [early, late] = [
    await office.addUnpairedKiosk(),
    await office.addUnpairedKiosk(),
  ];
  await office.advance(15 * MINUTE_MS - 1);
  expect(await pair(office, early.pairingCode)).toBe(200);
  await office.advance(1);
  expect(await pair(office, late.pairingCode)).toBe(404);
});

test('pairing anew cuts the old device off at once', async () => {
  const {admin, addKiosk} = await startOffice();
  const kiosk = await addKiosk();
  const socket = await kiosk.connect();
  await admin.post(`/kiosks/${kiosk.id}/pairing-code`);
  expect((await kiosk.call('GET', '/staff')).status).toBe(401);
  expect(await socket.closed).toBe(CLOSE_UNAUTHENTICATED);
});

test("only an admin's password ends kiosk mode, and it leaves no sign-in behind", async () => {
  const {admin, addKiosk, addUser, services} = await startOffice();
  const kiosk = await addKiosk();
  const receptionist = await addUser({role: 'receptionist'});
  const sessions = () =>
    services.database.db
      .selectFrom('sessionToken')
      .select('hash')
      .orderBy('hash')
      .execute();
  const before = await sessions();
  const unpair = async ({email, password}) => [
    (await kiosk.call('POST', '/kiosks/me/unpair', {email, password})).status,
    (await kiosk.call('GET', '/kiosks/me')).status,
  ];
  expect(await unpair({...admin, password: 'wrong'})).toEqual([401, 200]);
  expect(await unpair(receptionist)).toEqual([403, 200]);
  expect(await unpair(admin)).toEqual([204, 401]);
  expect(await sessions()).toEqual(before);
});
