import noop from 'lodash/noop';
import {openSentry, type Reporter} from 'services/sentry';
import {deviceStorage} from 'services/storage';

const DSN_KEY = 'sentryDsn';

let active: {dsn: string; reporter: Reporter} | null = null;
let turns: Promise<unknown> = Promise.resolve();

/** Keeps the order, so that an error made while Sentry loads is still sent. Reporting has nobody to report its own failure to. */
function inTurn(work: () => unknown): void {
  turns = turns.then(work).catch(noop);
}

async function switchTo(dsn: string | null) {
  if (dsn !== (active?.dsn ?? null)) {
    const former = active;
    active = null;
    await former?.reporter.close();
    active = dsn ? {dsn, reporter: await openSentry(dsn)} : null;
  }
}

/** Starts with the DSN that the server gave last time, so that a crash before it answers is reported too. */
export function resumeCrashReports(): void {
  inTurn(async () => switchTo(await deviceStorage.getItem(DSN_KEY)));
}

/** `null` turns reports off. */
export function sendCrashReportsTo(dsn: string | null): void {
  inTurn(() =>
    dsn
      ? deviceStorage.setItem(DSN_KEY, dsn)
      : deviceStorage.removeItem(DSN_KEY),
  );
  inTurn(() => switchTo(dsn));
}

export function reportError(error: unknown): void {
  inTurn(() => active?.reporter.capture(error));
}
