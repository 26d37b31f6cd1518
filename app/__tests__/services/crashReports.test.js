const DSN = 'https://key@sentry.example/1';
const error = new Error('Broken');

const storage = require('services/storage');

/** The app as after a restart: fresh modules over the same storage. */
function startApp() {
  jest.resetModules();
  jest.doMock('services/storage', () => storage);
  const reports = require('services/crashReports');
  reports.resumeCrashReports();
  return {...reports, Sentry: require('@sentry/react-native')};
}

// Storage and Sentry are in memory here, so one turn of the event loop finishes all that was queued.
const settled = () => new Promise(setImmediate);

beforeEach(() => storage.deviceStorage.clear());

test('is off without a DSN', async () => {
  const app = startApp();
  app.sendCrashReportsTo(null);
  app.reportError(error);
  await settled();

  expect(app.Sentry.init).not.toHaveBeenCalled();
  expect(app.Sentry.captureException).not.toHaveBeenCalled();
});

test('starts Sentry once, sending only what passes our scrubbing', async () => {
  const app = startApp();
  app.sendCrashReportsTo(DSN);
  app.sendCrashReportsTo(DSN);
  await settled();

  expect(app.Sentry.init.mock.calls).toEqual([
    [
      expect.objectContaining({
        dsn: DSN,
        beforeSend: require('services/crashScrubbing').scrubCrash,
        maxBreadcrumbs: 0,
        enableNativeCrashHandling: false,
      }),
    ],
  ]);
});

test('reports a crash at the next start, before the server has answered', async () => {
  startApp().sendCrashReportsTo(DSN);
  await settled();

  const app = startApp();
  app.reportError(error);
  await settled();

  expect(app.Sentry.captureException).toHaveBeenCalledWith(error);
});

test('stops, also after a restart, when the server no longer gives a DSN', async () => {
  const app = startApp();
  app.sendCrashReportsTo(DSN);
  app.sendCrashReportsTo(null);
  app.reportError(error);
  await settled();
  const restarted = startApp();
  await settled();

  expect(app.Sentry.close).toHaveBeenCalled();
  expect(app.Sentry.captureException).not.toHaveBeenCalled();
  expect(restarted.Sentry.init).not.toHaveBeenCalled();
});

test('carries on silently when Sentry fails to start', async () => {
  const app = startApp();
  app.Sentry.init.mockImplementationOnce(() => {
    throw new Error('No Sentry');
  });
  app.sendCrashReportsTo(DSN);
  app.sendCrashReportsTo(DSN);
  app.reportError(error);
  await settled();

  expect(app.Sentry.captureException).toHaveBeenCalledWith(error);
});
