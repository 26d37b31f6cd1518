import type {Holder} from 'services/credentials';
import {openSocket, type SocketNews} from 'services/socket';
import {eventActionType} from 'store/connection/events';
import {connected, disconnected, tokenRefused} from 'store/connection/slice';
import {listen} from 'store/effects';
import {put, type SagaGenerator} from 'typed-redux-saga';

function relaySocket(holder: Holder): SagaGenerator<void> {
  return listen<SocketNews>(openSocket, function* (news) {
    if (news.type === 'event') {
      const {type, data} = news.event;
      yield* put({type: eventActionType(holder, type), payload: data});
    } else if (news.type === 'ready') {
      yield* put(connected());
    } else {
      yield* put(disconnected());
      if (news.tokenRefused) {
        yield* put(tokenRefused());
      }
    }
  });
}

export const kioskConnectionSaga = (): SagaGenerator<void> =>
  relaySocket('kiosk');

export const staffConnectionSaga = (): SagaGenerator<void> =>
  relaySocket('staff');
