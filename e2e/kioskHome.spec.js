import {execFileSync} from 'node:child_process';
import sharp from 'sharp';
import swedish from '../core/src/locales/sv.json' with {type: 'json'};
import {lacks} from '../server/test/support/installed.js';
import {expectAccessible} from './support/accessibility.js';
import {expect, test} from './support/test.js';
import {sendNotice} from './support/visitor.js';

/** Restarts the kiosk on a clock that the test can move. */
async function takeClock(kiosk) {
  await kiosk.clock.install();
  await kiosk.reload();
}

const brand = (office, fields) =>
  office.admin.patch(`/sub-companies/${office.subCompany.id}`, fields);

test('check 8: at 23:00 the kiosk is black, and a tap shows home for 60 s', async ({
  startOffice,
  openKiosk,
}) => {
  const office = await startOffice({
    startAt: Date.parse('2027-01-06T23:00+01:00'),
  });
  await office.admin.patch('/organisation', {
    nightStart: '22:00',
    nightEnd: '06:00',
  });
  const kiosk = await openKiosk(office, {hasTouch: true});
  await takeClock(kiosk);
  const night = kiosk.getByTestId('night-screen');
  await expect(night).toBeVisible();
  const {channels} = await sharp(await kiosk.screenshot()).stats();
  expect(channels.slice(0, 3).map(({max}) => max)).toEqual([0, 0, 0]);

  await night.tap();
  await expect(kiosk.getByText('Welcome to Acme')).toBeVisible();
  await kiosk.clock.fastForward(40_000);
  await expect(kiosk.getByText('Welcome to Acme')).toBeVisible();
  await kiosk.clock.fastForward(20_000);
  await expect(night).toBeVisible();
});

test('check 12: the visitor picks English, with the default language where a translation is missing', async ({
  startOffice,
  openKiosk,
}) => {
  const office = await startOffice({organisation: {defaultLanguage: 'sv'}});
  await brand(office, {welcomeText: {sv: 'Välkommen hit', en: 'Welcome in'}});
  const anna = await office.addUser({language: 'sv'});
  const {items} = await anna.put('/me/quick-replies', {
    items: [
      {text: {sv: 'Kommer strax', en: 'Coming shortly'}},
      {text: {sv: 'Slå dig ner'}},
    ],
  });
  const kiosk = await openKiosk(office);

  for (const [index, shown] of ['Coming shortly', 'Slå dig ner'].entries()) {
    await expect(kiosk.getByText('Välkommen hit')).toBeVisible();
    await expect(kiosk.locator('html')).toHaveAttribute('lang', 'sv');
    await kiosk.getByRole('radio', {name: 'English'}).click();
    await expect(kiosk.getByText('Welcome in')).toBeVisible();
    await expect(kiosk.getByText('Group visit')).toBeVisible();

    await sendNotice(kiosk, 'an');
    await expect(kiosk.getByText('Notifying Anna Berg…')).toBeVisible();
    const [visit] = (await anna.get('/inbox')).items;
    await anna.post(`/visits/${visit.id}/reply`, {
      quickReplyId: items[index].id,
    });
    await expect(kiosk.getByTestId('reply-text')).toHaveText(shown);
    await kiosk.getByRole('button', {name: 'Done'}).click();
    await office.advance(10_000);
  }
  await expect(kiosk.getByText(swedish.kiosk.group.title)).toBeVisible();
});

test('typing on home loses no key, and the Tab key gets past the field', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff();
  const kiosk = await openKiosk(office);
  const search = kiosk.getByTestId('staff-search');
  await search.focus();
  await kiosk.keyboard.press('Tab');
  await expect(
    kiosk.getByRole('button', {name: 'Contact reception'}),
  ).toBeFocused();

  await search.focus();
  await kiosk.keyboard.type('anna berg');
  await expect(search).toHaveValue('anna berg');
  await expect(search).toBeFocused();
  await expect(kiosk.getByTestId('staff-row')).toHaveCount(1);
});

test('after a time-out no field, history entry or storage holds what was typed', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff();
  const kiosk = await openKiosk(office);
  await takeClock(kiosk);
  const readHistory = () =>
    kiosk.evaluate(() => [history.length, history.state, location.href]);
  const historyBefore = await readHistory();

  await kiosk.getByTestId('staff-search').fill('an');
  await kiosk.getByTestId('staff-row').click();
  const name = kiosk.getByTestId('visitor-name');
  await expect(name).toHaveAttribute('autocomplete', 'off');
  await kiosk.clock.fastForward(40_000);
  await name.fill('Zelda Quist');
  await kiosk.clock.fastForward(40_000);
  await expect(name).toHaveValue('Zelda Quist');
  await kiosk.clock.fastForward(20_000);

  await expect(name).toHaveCount(0);
  await expect(kiosk.getByTestId('staff-search')).toHaveValue('');
  expect(await readHistory()).toEqual(historyBefore);
  const stored = JSON.stringify(
    await kiosk.context().storageState({indexedDB: true}),
  );
  expect(stored).toContain('kioskToken');
  expect(stored).not.toContain('Zelda');
});

test('zbar reads the Wi-Fi code from the screen', async ({
  office,
  openKiosk,
}, testInfo) => {
  test.skip(lacks('zbarimg'), 'zbarimg is not installed');
  const kiosk = await openKiosk(office);
  const wifi = kiosk.getByRole('button', {name: 'Wi-Fi'});
  await expect(wifi).toBeHidden();
  await brand(office, {wifiSsid: 'Guest;5G', wifiPassword: 'a:b,c\\d;e'});
  await wifi.click();
  await expect(kiosk.getByText('a:b,c\\d;e')).toBeVisible();
  await expectAccessible(kiosk);

  async function scan() {
    const path = testInfo.outputPath('wifi.png');
    await kiosk.screenshot({path});
    const options = ['--quiet', '--raw', '--oneshot', '--nodbus', '-Sbinary'];
    return execFileSync('zbarimg', [...options, path], {encoding: 'utf8'});
  }
  expect(await scan()).toBe(
    String.raw`WIFI:T:WPA;S:Guest\;5G;P:a\:b\,c\\d\;e;;`,
  );

  await brand(office, {wifiSsid: 'Gäst', wifiPassword: null});
  await expect(kiosk.getByText('No password is needed.')).toBeVisible();
  expect(await scan()).toBe('WIFI:T:nopass;S:Gäst;;');
});

test('an empty field that has no focus still shows where to type', async ({
  office,
  openKiosk,
}) => {
  const kiosk = await openKiosk(office);
  const box = kiosk.getByTestId('staff-search').locator('..');
  await expect(box).toHaveCSS('border-top-width', '1px');
});
