import {HOUR_MS} from '@reception/core/time/durations';
import {expect, test} from 'vitest';
import {openCarPark} from './carPark.js';

const verdictOf = (page) => /<h1>(.*)<\/h1>/.exec(page)?.[1];

async function withAttendant(options) {
  const park = await openCarPark(options);
  const made = await park.admin.post('/parking/attendant-links', {
    name: 'Gate',
  });
  const check = (plate) =>
    park.anyone.call('POST', made.link, new URLSearchParams({plate}));
  return Object.assign(park, {made, check});
}

test('the check page tells valid, run out and void as of now, and names nobody', async () => {
  const park = await openCarPark();
  const {id, number, checkUrl} = await park.issue('abc 123');
  const {body, headers} = await park.anyone.call('GET', checkUrl);
  expect(verdictOf(body)).toBe('Valid');
  expect(body).toMatch(new RegExp(`ABC-123.*${number}.*18:00`, 's'));
  expect(body).not.toMatch(/Anna|Berg|Lobby|<script/);
  expect(headers.get('cache-control')).toBe('no-store');

  await park.advance(8 * HOUR_MS);
  expect(verdictOf(await park.anyone.get(checkUrl))).toBe('Expired');
  await park.admin.post(`/parking/${id}/void`);
  const voided = await park.anyone.get(checkUrl);
  expect(verdictOf(voided)).toBe('Void');
  expect(voided).not.toContain('Ada');

  for (const guess of [number, id, 'ABC-123', '%00']) {
    const answer = await park.anyone.call('GET', `/p/${guess}`);
    expect([answer.status, verdictOf(answer.body)]).toEqual([
      404,
      'No such ticket',
    ]);
  }
});

test("a page is in the phone's language if the office offers it, else in the default", async () => {
  const park = await openCarPark();
  await park.admin.patch('/organisation', {
    languages: ['sv', 'de', 'nb'],
    defaultLanguage: 'sv',
  });
  const {checkUrl} = await park.issue('ABC123');
  for (const [accepted, language] of [
    ['fr-CH, de-CH;q=0.8, sv;q=0.5', 'de'],
    ['no', 'nb'],
    ['ja', 'sv'],
  ]) {
    const page = await fetch(checkUrl, {
      headers: {'accept-language': accepted},
    });
    expect(await page.text()).toContain(`<html lang="${language}">`);
  }
});

test('the attendant learns until when a plate is valid, or that it is not', async () => {
  const park = await withAttendant({at: '2027-01-06T22:30Z'});
  await park.issue('ABC-123');
  await park.admin.post(`/parking/${(await park.issue('GONE-1')).id}/void`);
  await park.advance(HOUR_MS);
  await park.issue('ABC-123');

  const {body} = await park.check('abc123');
  expect(verdictOf(body)).toBe('Valid');
  expect(body).toMatch(/08:30\s*<small>7 Jan 2027/);
  expect(body).not.toMatch(/Anna|Berg|Gate|\/p\/|<script/);
  for (const plate of ['XYZ999', 'GONE1', 'ABC']) {
    expect(verdictOf((await park.check(plate)).body)).toBe('No valid ticket');
  }
  await park.advance(8 * HOUR_MS);
  expect(verdictOf((await park.check('abc123')).body)).toBe('No valid ticket');
});

test("Bonn's car is not valid on Berlin's ticket, which is shown for comparison", async () => {
  const park = await withAttendant();
  await park.issue('B NO 1234');
  const {body} = await park.check('BN O 1234');
  expect(verdictOf(body)).toBe('No valid ticket');
  expect(body).toMatch(/similar plate.*B-NO-1234/s);
});

test('what an attendant mistypes is named, kept, and stays text', async () => {
  const park = await withAttendant();
  const {status, body} = await park.check('"><b>1');
  expect(status).toBe(400);
  expect(body).toContain('value="&quot;&gt;&lt;b&gt;1"');
  expect(body).toContain('cannot contain “&quot;”');
  expect((await park.anyone.call('POST', park.made.link)).status).toBe(400);
});

test('only an admin handles links; a revoked one stops at once; no token is listed or logged', async () => {
  const park = await withAttendant();
  const {id, link, createdAt} = park.made;
  const {checkUrl} = await park.issue('ABC123');
  const path = '/parking/attendant-links';
  const receptionist = await park.addUser({role: 'receptionist'});
  const answers = await Promise.all([
    receptionist.call('GET', path),
    receptionist.call('POST', path, {name: 'Mine'}),
    receptionist.call('DELETE', `${path}/${id}`),
  ]);
  expect(answers.map(({status}) => status)).toEqual([403, 403, 403]);
  expect((await park.admin.get(path)).items).toEqual([
    {id, name: 'Gate', createdAt},
  ]);

  await park.admin.delete(`${path}/${id}`);
  const {status, body} = await park.check('ABC123');
  expect([status, verdictOf(body)]).toEqual([404, 'This link does not work']);

  for (const address of [link, checkUrl]) {
    await park.anyone.call('GET', address);
    await park.anyone.call('PUT', address);
    await park.anyone.call('POST', address, Buffer.alloc(70_000));
    expect(JSON.stringify(park.logs)).not.toContain(address.split('/').at(-1));
  }
  expect(park.logs).not.toEqual([]);
});
