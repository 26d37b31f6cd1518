import {accountApi} from '@reception/core/api/accounts';
import {directoryApi} from '@reception/core/api/directory';
import {kioskApi} from '@reception/core/api/kiosks';
import {serverApi} from '@reception/core/api/server';
import {act, render, screen} from '@testing-library/react-native';
import {setClockOffset} from 'services/clock';
import {
  forgetCredentials,
  keepKioskToken,
  keepStaffTokens,
} from 'services/credentials';
import {keepServerAddress} from 'services/server';
import {
  deviceStorage,
  directoryStorage,
  sessionStorage,
} from 'services/storage';
import {createStore} from 'store/createStore';
import {rememberedMe} from 'store/session/meSaga';
import {App} from '../../src/App';
import {about, kioskConfig, person, staffMember} from './records';
import {StandIn} from './standIn';

export const ADDRESS = 'https://reception.example.com';
export const STORAGES = [deviceStorage, sessionStorage, directoryStorage];

let store;

// Importing this file gives each test a new device and a clock that only `pass` moves.
beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-06T09:00:00Z')});
  setClockOffset(0);
  await forgetCredentials('staff');
  await Promise.all(STORAGES.map((storage) => storage.clear()));
});

afterEach(() => {
  store?.stop();
  jest.clearAllTimers();
});

/** Lets time pass, in steps, since a render may set the next timer. */
export async function pass(ms = 0) {
  let left = ms;
  do {
    const step = Math.min(left, 1000);
    await act(() => jest.advanceTimersByTimeAsync(step));
    left -= step;
  } while (left > 0);
}

/** Starts the whole app on whatever the device has stored. */
export async function startApp() {
  store = createStore();
  render(<App store={store} />);
  await pass();
  return store;
}

export async function restartApp() {
  store.stop();
  screen.unmount();
  setClockOffset(0);
  return startApp();
}

export const newServer = () => new StandIn().on(serverApi.about, about);

/** A server that knows this device as a kiosk. Add routes, then `startApp()`. */
export async function pairedKiosk({config, staff = [person()]} = {}) {
  await keepServerAddress(ADDRESS);
  await keepKioskToken('kiosk-token');
  return newServer()
    .on(kioskApi.config, () => kioskConfig(config))
    .on(directoryApi.changes, {
      items: staff,
      removed: [],
      cursor: '1',
      more: false,
      reset: true,
    });
}

/** A server on which this device is signed in. Add routes, then `startApp()`. */
export async function signedIn(me) {
  await keepServerAddress(ADDRESS);
  await keepStaffTokens({accessToken: 'access-1', refreshToken: 'refresh-1'});
  await rememberedMe.write(staffMember(me));
  return newServer().on(accountApi.me, () => staffMember(me));
}
