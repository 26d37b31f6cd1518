import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {expectAccessible} from './support/accessibility.js';
import {test as base, expect} from './support/test.js';

const SECRETS = ['Vera', 'Åsa', 'Öberg', 'ABC-123', 'k3J9xQ7pLm2W'];

const test = base.extend({
  /** Takes envelopes as Sentry's ingest endpoint does. */
  async sentry({}, use) {
    const envelopes = [];
    const server = createServer(async (request, response) => {
      envelopes.push({
        path: request.url.split('?')[0],
        referrer: request.headers.referer ?? '',
        body: await text(request),
      });
      response.setHeader('access-control-allow-origin', '*').end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const stop = () => server.close().closeAllConnections();
    await use({
      env: {
        RECEPTION_SENTRY_DSN: `http://public@127.0.0.1:${server.address().port}/7`,
      },
      envelopes,
      events: () => envelopes.map(({body}) => JSON.parse(body.split('\n')[2])),
      stop,
    });
    stop();
  },
});

/** Breaks the search as it renders, with an error that is full of what must not leave the office. */
async function crash(kiosk) {
  await kiosk.evaluate((secrets) => {
    const {normalize} = String.prototype;
    String.prototype.normalize = function (form) {
      if (/^vera/i.test(this)) {
        throw new TypeError(`Cannot read ${secrets.join(' ')}`);
      }
      return normalize.call(this, form);
    };
  }, SECRETS);
  await kiosk.getByTestId('staff-search').fill('Vera Åsa');
  await expect(kiosk.getByText('Something went wrong')).toBeVisible();
}

async function expectWorkingHome(kiosk) {
  await expect(kiosk.getByTestId('staff-search')).toHaveValue('');
  await kiosk.getByTestId('staff-search').fill('an');
  await expect(kiosk.getByTestId('staff-row')).toContainText('Anna Berg');
}

const sentryLoaded = (page) => page.evaluate(() => '__SENTRY__' in globalThis);

async function openKioskOfAnna({startOffice, openKiosk}, env) {
  const office = await startOffice({env});
  await office.addStaff();
  return openKiosk(office, {mayCrash: true});
}

test('a crash reaches Sentry scrubbed, and the kiosk returns home by itself', async ({
  startOffice,
  openKiosk,
  sentry,
}) => {
  const kiosk = await openKioskOfAnna({startOffice, openKiosk}, sentry.env);
  await expect.poll(() => sentryLoaded(kiosk)).toBe(true);
  await crash(kiosk);
  await expectWorkingHome(kiosk);

  await kiosk.evaluate((secrets) => {
    console.log(...secrets);
    history.replaceState(null, '', `?token=${secrets.at(-1)}`);
    setTimeout(() => {
      throw new RangeError(`Invalid ${secrets.join(' ')}`);
    });
  }, SECRETS);

  await expect.poll(() => sentry.envelopes.length).toBe(2);
  const [inRender, uncaught] = sentry
    .events()
    .map(({exception}) => exception.values[0]);
  expect(inRender).toMatchObject({type: 'TypeError', value: 'Cannot read …'});
  expect(inRender.stacktrace.frames.at(-1).filename).toMatch(
    /\/assets\/.+\.js$/,
  );
  expect(uncaught).toMatchObject({type: 'RangeError', value: 'Invalid …'});
  expect(sentry.envelopes[0].path).toBe('/api/7/envelope/');
  expect(
    SECRETS.filter((secret) =>
      JSON.stringify(sentry.envelopes).includes(secret),
    ),
  ).toEqual([]);
});

test('an unreachable Sentry changes nothing', async ({
  startOffice,
  openKiosk,
  sentry,
}) => {
  sentry.stop();
  const kiosk = await openKioskOfAnna({startOffice, openKiosk}, sentry.env);
  const uncaught = [];
  kiosk.on('pageerror', (error) => uncaught.push(error));
  const refused = kiosk.waitForEvent('requestfailed', (request) =>
    request.url().includes('/envelope/'),
  );
  await crash(kiosk);
  await refused;

  await expectWorkingHome(kiosk);
  expect(uncaught).toEqual([]);
});

test('without a DSN Sentry is never loaded, and the kiosk still recovers', async ({
  startOffice,
  openKiosk,
}) => {
  const kiosk = await openKioskOfAnna({startOffice, openKiosk});
  await crash(kiosk);
  await expectAccessible(kiosk);

  await expectWorkingHome(kiosk);
  expect(await sentryLoaded(kiosk)).toBe(false);
});
