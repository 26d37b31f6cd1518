import {accountApi, type Tokens} from '@reception/core/api/accounts';
import {kioskApi} from '@reception/core/api/kiosks';
import {serverApi} from '@reception/core/api/server';
import {ApiError} from 'services/apiError';
import {followServerTime} from 'services/clock';
import {keepKioskToken, keepStaffTokens} from 'services/credentials';
import {exchange} from 'services/http';
import {resetAddressBar} from 'services/platform';
import {keepServerAddress} from 'services/server';
import {bestEffort, callApi} from 'store/effects';
import {serve} from 'store/requests';
import {rememberedMe} from 'store/session/meSaga';
import {
  askForPasswordLink,
  chooseServer,
  pair,
  setPassword,
  setUp,
  signIn,
} from 'store/session/requests';
import {forgetSession, signOutOnServer} from 'store/session/sagas';
import {aboutReceived, serverChosen, sessionStarted} from 'store/session/slice';
import {call, put, type SagaGenerator} from 'typed-redux-saga';

/** Serves the screens that come before a session. */
export function* welcomeSaga(): SagaGenerator<void> {
  yield* serve(chooseServer, checkServer);
  yield* serve(pair, startKiosk);
  yield* serve(setUp, function* (body) {
    yield* startStaff(yield* callApi(accountApi.setUp, {body}));
  });
  yield* serve(signIn, function* (body) {
    yield* startStaff(yield* callApi(accountApi.signIn, {body}));
  });
  yield* serve(setPassword, function* (body) {
    yield* startStaff(yield* callApi(accountApi.setPassword, {body}));
  });
  yield* serve(askForPasswordLink, function* (body) {
    yield* callApi(accountApi.forgotPassword, {body});
  });
}

function* checkServer({address}: {address: string}) {
  const answer = yield* call(() => exchange(serverApi.about, {}, {address}));
  const about = serverApi.about.response.safeParse(answer).data;
  if (!about) {
    throw new ApiError('not_found');
  }
  // Tokens that another server gave out must never be sent to this one.
  yield* forgetSession('staff');
  yield* call(keepServerAddress, address);
  yield* put(serverChosen(address));
  yield* put(aboutReceived(about));
}

function* startKiosk(code: string) {
  const {token} = yield* callApi(kioskApi.pair, {body: {code}});
  // A paired device holds no staff sign-in.
  yield* signOutOnServer();
  yield* forgetSession('staff');
  yield* call(keepKioskToken, token);
  resetAddressBar();
  yield* put(sessionStarted({mode: 'kiosk'}));
}

function* startStaff(tokens: Tokens) {
  yield* call(keepStaffTokens, tokens);
  const me = yield* callApi(accountApi.me);
  followServerTime(me.serverTime);
  yield* bestEffort(() => rememberedMe.write(me));
  resetAddressBar();
  yield* put(sessionStarted({mode: 'staff', me}));
}
