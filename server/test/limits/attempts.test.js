import countBy from 'lodash/countBy';
import {expect, test} from 'vitest';
import {ATTEMPT_WINDOW_MS} from '../../src/access/attempts';
import {ADMIN_EMAIL, PASSWORD} from '../support/furnish.js';
import {startOffice} from '../support/office.js';

const RIGHT = {email: ADMIN_EMAIL, password: PASSWORD};
const WRONG = {...RIGHT, password: 'wrong'};
const BEHIND_PROXY = {env: {RECEPTION_TRUST_PROXY: '127.0.0.1'}};

const post = ({url}, path, body, from = '192.0.2.1') =>
  fetch(url + path, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': from,
      connection: 'close',
    },
  });
const signIn = (office, ...rest) => post(office, '/auth/login', ...rest);
const atOnce = async (length, call) =>
  countBy(
    await Promise.all(Array.from({length}, (_, index) => call(index))),
    'status',
  );

test('ten wrong passwords stop an account for ten minutes, through a restart', async () => {
  const office = await startOffice();
  // Without a trusted proxy, the address that a caller claims is ignored.
  expect(
    await atOnce(25, (index) => signIn(office, WRONG, `192.0.2.${index}`)),
  ).toEqual({401: 10, 429: 15});
  await office.restart();
  const refused = await signIn(office, RIGHT);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([
    429,
    '600',
  ]);
  await office.advance(ATTEMPT_WINDOW_MS);
  expect((await signIn(office, RIGHT)).status).toBe(200);
});

test('one address gets fifty wrong passwords in all', async () => {
  const office = await startOffice();
  expect(
    await atOnce(52, (index) =>
      signIn(office, {...WRONG, email: `p${index}@example.com`}),
    ),
  ).toEqual({401: 50, 429: 2});
});

test("a stranger cannot lock an account's owner out, nor hop about an IPv6 network", async () => {
  const office = await startOffice(BEHIND_PROXY);
  expect(
    await atOnce(11, (index) => signIn(office, WRONG, `2001:db8::${index}`)),
  ).toEqual({401: 10, 429: 1});
  expect((await signIn(office, RIGHT, '2001:db8:0:1::1')).status).toBe(200);
});

test('wrong pairing codes are limited', async () => {
  const office = await startOffice(BEHIND_PROXY);
  expect(
    await atOnce(20, (index) =>
      post(office, '/kiosks/pair', {code: 'OOOOOO'}, `2001:db8::${index}`),
    ),
  ).toEqual({404: 10, 429: 10});
});

test('right passwords and codes are not counted, however many come at once', async () => {
  const office = await startOffice();
  expect(await atOnce(15, () => signIn(office, RIGHT))).toEqual({200: 15});
  const kiosks = await Promise.all(
    Array.from({length: 15}, () => office.addUnpairedKiosk()),
  );
  expect(
    await atOnce(15, (index) =>
      post(office, '/kiosks/pair', {code: kiosks[index].pairingCode}),
    ),
  ).toEqual({200: 15});
});

test('a kiosk is no way round the limit on passwords', async () => {
  const kiosk = await (await startOffice()).addKiosk();
  expect(
    await atOnce(11, () => kiosk.call('POST', '/kiosks/me/unpair', WRONG)),
  ).toEqual({401: 10, 429: 1});
});
