import {kioskApi, type KioskConfig} from '@reception/core/api/kiosks';
import {clockOffsetMs, followServerTime, setClockOffset} from 'services/clock';
import {changeLanguage, loadLanguage} from 'services/i18n';
import {remembered} from 'services/storage';
import {kioskEvents} from 'store/connection/events';
import {connected, tokenRefused} from 'store/connection/slice';
import {bestEffort, tryApi} from 'store/effects';
import {selectHasConfig, selectVisitorLanguage} from 'store/kiosk/selectors';
import {configReceived, languagePicked, wentHome} from 'store/kiosk/slice';
import {
  call,
  delay,
  put,
  type SagaGenerator,
  select,
  takeLatest,
} from 'typed-redux-saga';
import {MINUTE_MS, SECOND_MS} from '@reception/core/time/durations';
import type {UnknownAction} from '@reduxjs/toolkit';

const RETRY_AFTER_MS = 5 * SECOND_MS;
/** Corrects the clock, should the device's own have jumped. */
const REFRESH_EVERY_MS = 15 * MINUTE_MS;

const lastKnown = remembered<{config: KioskConfig; offsetMs: number}>('kiosk');

/** Keeps the kiosk's settings, clock and language up to date. */
export function* kioskSaga(): SagaGenerator<void> {
  yield* takeLatest([configReceived, languagePicked, wentHome], showLanguage);
  // One task for all sources, so that a slow answer cannot undo a newer event.
  yield* takeLatest(
    [connected, tokenRefused, kioskEvents.configChanged],
    followConfig,
  );
  const stored = yield* bestEffort(lastKnown.read);
  if (stored && !(yield* select(selectHasConfig))) {
    setClockOffset(stored.offsetMs);
    yield* put(configReceived(stored.config));
  }
}

function* followConfig(cause: UnknownAction) {
  let config = kioskEvents.configChanged.match(cause)
    ? cause.payload
    : yield* tryApi(kioskApi.config);
  for (;;) {
    if (config) {
      yield* adopt(config);
    }
    yield* delay(config ? REFRESH_EVERY_MS : RETRY_AFTER_MS);
    config = yield* tryApi(kioskApi.config);
  }
}

function* adopt(config: KioskConfig) {
  followServerTime(config.serverTime);
  yield* put(configReceived(config));
  yield* bestEffort(() => lastKnown.write({config, offsetMs: clockOffsetMs()}));
  // Ahead of need, so that the flags also work offline.
  yield* call(() =>
    Promise.all(config.organisation.languages.map(loadLanguage)),
  );
}

function* showLanguage() {
  if (yield* select(selectHasConfig)) {
    yield* call(changeLanguage, yield* select(selectVisitorLanguage));
  }
}
