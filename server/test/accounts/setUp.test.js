import {expect, test} from 'vitest';
import {setupToken} from '../../src/accounts/setup';
import {ADMIN_EMAIL, PASSWORD} from '../support/furnish.js';
import {startOffice} from '../support/office.js';

async function startUnclaimed() {
  const office = await startOffice({
    setUp: false,
    env: {RECEPTION_SETUP_TOKEN: ''},
  });
  const claim = async (token) => {
    const {status} = await office.anyone.call('POST', '/setup', {
      token,
      organisation: {
        name: 'Acme',
        timezone: 'Europe/Oslo',
        defaultLanguage: 'nb',
      },
      admin: {
        firstName: 'Ada',
        lastName: 'Admin',
        email: ADMIN_EMAIL,
        password: PASSWORD,
      },
    });
    return status;
  };
  return {office, claim, token: await setupToken(office.services)};
}

test('only the token claims a new server, and only once', async () => {
  const {office, claim, token} = await startUnclaimed();
  expect(token).toMatch(/^[A-Za-z0-9]{22}$/);
  expect(
    await office.services.database.db
      .selectFrom('account')
      .selectAll()
      .execute(),
  ).toEqual([]);
  expect(await claim('guess')).toBe(403);

  await office.restart();
  expect(
    (await Promise.all([claim(token), claim(token), claim(token)])).sort(),
  ).toEqual([200, 409, 409]);
  expect(await setupToken(office.services)).toBeNull();
});

test('guessing at the token is limited', async () => {
  const {claim, token} = await startUnclaimed();
  for (let guess = 0; guess < 10; guess += 1) {
    expect(await claim('guess')).toBe(403);
  }
  expect(await claim(token)).toBe(429);
});
