import {CLOSE_UNAUTHENTICATED} from '@reception/core/api/events';
import {MINUTE_MS} from '@reception/core/time/durations';
import {expect, test} from 'vitest';
import {CLOSE_RECONNECT} from '../../src/realtime/hub';
import {storedReader} from '../access/scene.js';
import {createClient} from '../support/client.js';
import {PASSWORD} from '../support/furnish.js';
import {startOffice} from '../support/office.js';
import {beginRequest, jsonHeaders} from '../support/rawHttp.js';

const statusWith = async ({url}, token) =>
  (await createClient(url, {token}).call('GET', '/me')).status;
const refresh = ({anyone}, refreshToken) =>
  anyone.call('POST', '/auth/refresh', {refreshToken});
const signIn = ({anyone}, {email}) =>
  anyone.call('POST', '/auth/login', {email, password: PASSWORD});

async function newPassword({admin, anyone}, {id}) {
  const {token} = await admin.post(`/staff/${id}/invitation`);
  await anyone.post('/auth/password', {token, password: 'another password'});
}

test('an access token lasts 15 minutes, and neither token does for the other', async () => {
  const office = await startOffice();
  const {token, refreshToken} = office.admin;
  expect(await statusWith(office, refreshToken)).toBe(401);
  expect((await refresh(office, token)).status).toBe(401);
  await office.advance(15 * MINUTE_MS - 1);
  expect(await statusWith(office, token)).toBe(200);
  await office.advance(1);
  expect(await statusWith(office, token)).toBe(401);
});

test('a refresh token rotates, with a minute of grace that use does not prolong', async () => {
  const office = await startOffice();
  const {refreshToken} = office.admin;
  await refresh(office, refreshToken);
  await office.advance(MINUTE_MS - 1);
  const {body} = await refresh(office, refreshToken);
  expect(await statusWith(office, body.accessToken)).toBe(200);
  await office.advance(1);
  expect((await refresh(office, refreshToken)).status).toBe(401);
  expect((await refresh(office, body.refreshToken)).status).toBe(200);
});

const ENDINGS = {
  'signing out': (_, user) =>
    user.post('/auth/logout', {refreshToken: user.refreshToken}),
  'a new password': newPassword,
  'a deletion': ({admin}, user) => admin.delete(`/staff/${user.id}`),
};

test.each(Object.entries(ENDINGS))(
  '%s ends tokens and sockets at once',
  async (_, end) => {
    const office = await startOffice();
    const user = await office.addUser();
    const socket = await user.connect();
    await end(office, user);
    expect(await statusWith(office, user.token)).toBe(401);
    expect((await refresh(office, user.refreshToken)).status).toBe(401);
    expect(await socket.closed).toBe(CLOSE_UNAUTHENTICATED);
  },
);

test.each(Object.entries(ENDINGS))('no refresh outruns %s', async (_, end) => {
  const office = await startOffice();
  const user = await office.addUser();
  let ended = false;
  async function keepRefreshing() {
    let response = {status: 200, body: user};
    for (let last = false; response.status === 200 && !last;) {
      last = ended;
      response = await refresh(office, response.body.refreshToken);
    }
    return response.status;
  }
  const racers = Array.from({length: 6}, keepRefreshing);
  await end(office, user);
  ended = true;
  expect(await Promise.all(racers)).toEqual(Array(6).fill(401));
});

test('no sign-in with the old password outlives the new one', async () => {
  const office = await startOffice();
  const user = await office.addUser();
  const signIns = Array.from({length: 8}, () => signIn(office, user));
  await newPassword(office, user);
  for (const {body} of await Promise.all(signIns)) {
    expect(await statusWith(office, body.accessToken)).toBe(401);
  }
});

test("signing out leaves the person's other devices signed in", async () => {
  const office = await startOffice();
  const user = await office.addUser();
  const phone = createClient(office.url, (await signIn(office, user)).body);
  const socket = await phone.connect();
  await ENDINGS['signing out'](office, user);
  await phone.patch(`/staff/${user.id}/status`, {isIn: true});
  expect((await socket.event('staff.changed')).items).toMatchObject([
    {isIn: true},
  ]);
});

test('a changed role takes effect at once, on the socket too', async () => {
  const {admin, addUser} = await startOffice();
  const user = await addUser({role: 'receptionist'});
  const socket = await user.connect();
  await admin.patch(`/staff/${user.id}`, {role: 'employee'});
  expect((await user.call('GET', '/staff/records')).status).toBe(403);
  expect(await socket.closed).toBe(CLOSE_RECONNECT);
});

test('a request begun as an admin cannot be finished as an employee', async () => {
  const admitted = {held: false};
  const office = await startOffice({
    prepare: (app) =>
      void app.addHook('preParsing', async ({headers}) => {
        admitted.held ||= 'x-held' in headers;
      }),
  });
  const user = await office.addUser({role: 'admin'});
  const body = JSON.stringify({role: 'admin'});
  const held = await beginRequest(office.url, `PATCH /staff/${user.id}`, {
    ...jsonHeaders(user, body),
    'x-held': 1,
    connection: 'close',
  });
  await expect.poll(() => admitted.held).toBe(true);
  await office.admin.patch(`/staff/${user.id}`, {role: 'employee'});
  held.socket.write(body);
  expect(await held.answer).toMatch(/^HTTP\/1.1 403/);
});

test('the database holds no token or password in the clear', async () => {
  const {admin, addKiosk, services} = await startOffice();
  const secrets = [
    admin.token,
    admin.refreshToken,
    PASSWORD,
    (await addKiosk()).token,
    (await admin.post(`/staff/${admin.id}/invitation`)).token,
  ];
  const stored = String(await (await storedReader({services}))());
  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});
