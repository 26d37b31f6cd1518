import {fileURLToPath} from 'node:url';
import {test as base, expect} from '@playwright/test';
import {runBuiltOffice} from '../../server/test/support/builtServer.js';
import {createTestClock} from '../../server/test/support/clock.js';
import {runOffice} from '../../server/test/support/inProcess.js';

export {expect};

export const TABLET = {width: 1280, height: 800};
export const PORTRAIT = {width: 800, height: 1280};
export const PHONE = {width: 390, height: 844};

const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** A fixture that starts things on demand and ends them all after the test. */
const starter = (start, end) =>
  async function ({}, use) {
    const started = [];
    await use(async (options) => {
      const thing = await start(options);
      started.push(thing);
      return thing;
    });
    await Promise.all(started.map(end));
  };

export const test = base.extend({
  /** The real server in the test's process, on a clock that runs and can jump. `startAt` sets it. */
  startOffice: starter(
    ({startAt, ...options} = {}) =>
      runOffice({
        webRoot,
        clock: createTestClock({running: true, start: startAt}),
        ...options,
      }),
    (office) => office.remove(),
  ),
  startBuiltOffice: starter(runBuiltOffice, (office) => office.remove()),
  office: async ({startOffice}, use) => use(await startOffice()),

  /** A page in a browser of its own. An uncaught error in it fails the test. */
  async openDevice({browser}, use) {
    const contexts = [];
    const errors = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on(
        'weberror',
        (error) => options?.mayCrash || errors.push(error.error()),
      );
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** Adds a kiosk with `kiosk`'s fields and pairs a new device with it through the screen. */
  async openKiosk({openDevice}, use) {
    await use(async (office, {kiosk, origin = office.url, ...options} = {}) => {
      const {id, pairingCode} = await office.addUnpairedKiosk(kiosk);
      const page = await openDevice(options);
      await page.goto(`${origin}/app/pair`);
      await page.getByTestId('pairing-code').fill(pairingCode);
      await expect(
        page
          .getByTestId('staff-search')
          .or(page.getByTestId('night-screen'))
          .first(),
      ).toBeVisible();
      return Object.assign(page, {kioskId: id});
    });
  },

  /** Signs a user in on a new device, through the screen. */
  async openStaff({openDevice}, use) {
    await use(
      async (
        office,
        {email, password},
        {origin = office.url, ...options} = {},
      ) => {
        const page = await openDevice(options);
        await page.goto(`${origin}/app/sign-in`);
        const passwordField = page.locator('input[type=password]');
        await page.getByRole('textbox').first().fill(email);
        await passwordField.fill(password);
        await passwordField.press('Enter');
        await expect(passwordField).toBeHidden();
        return page;
      },
    );
  },
});
