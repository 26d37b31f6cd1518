import {
  visitApi,
  type Reply,
  type StaffVisit,
} from '@reception/core/api/visits';
import {isApiError} from 'services/apiError';
import {staffEvents} from 'store/connection/events';
import {connected} from 'store/connection/slice';
import {callApi, keepAlive} from 'store/effects';
import {historyList, inboxList} from 'store/inbox/lists';
import {selectWaiting} from 'store/inbox/selectors';
import {
  noticeNotLoaded,
  noticeOpened,
  selectOpenNotice,
  visitHeard,
  visitorArrived,
} from 'store/inbox/slice';
import {quickRepliesWanted} from 'store/quickReplies/slice';
import {createRequest, serve} from 'store/requests';
import {
  put,
  select,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import type {RootState} from 'store/rootReducer';

export const sendReply = createRequest<{visitId: string; reply: Reply}>(
  'inbox/sendReply',
);

export function* inboxSaga(): SagaGenerator<void> {
  yield* keepAlive(inboxList.saga);
  yield* keepAlive(historyList.saga);
  for (const event of [staffEvents.noticeNew, staffEvents.visitUpdated]) {
    yield* takeEvery(event, function* ({payload}) {
      yield* put(visitHeard(payload));
    });
  }
  yield* takeEvery(visitHeard, ({payload}) => keep(payload));
  yield* takeLatest([noticeOpened, connected], fetchOpenNotice);
  yield* serve(sendReply, answer);
  yield* put(inboxList.refreshed());
}

function* keep(visit: StaffVisit) {
  const isWaiting = (state: RootState): boolean =>
    selectWaiting(state).some(({id}) => id === visit.id);
  const wasWaiting = yield* select(isWaiting);
  yield* put(inboxList.changed({items: [visit]}));
  yield* put(historyList.changed({items: [visit]}));
  if (!wasWaiting && (yield* select(isWaiting))) {
    yield* put(visitorArrived(visit.id));
  }
}

function* fetchOpenNotice() {
  const open = yield* select(selectOpenNotice);
  if (!open) {
    return;
  }
  try {
    const visit = yield* callApi(visitApi.get, {params: {id: open.visitId}});
    yield* put(visitHeard(visit as StaffVisit));
  } catch (error) {
    if (!isApiError(error)) {
      throw error;
    }
    yield* put(noticeNotLoaded(error.code));
  }
}

function* answer({visitId, reply}: {visitId: string; reply: Reply}) {
  try {
    const visit = yield* callApi(visitApi.reply, {
      params: {id: visitId},
      body: reply,
    });
    yield* put(visitHeard(visit));
  } catch (error) {
    if (isApiError(error, 'unknown_quick_reply')) {
      yield* put(quickRepliesWanted());
    } else if (isApiError(error, 'already_answered', 'visit_cancelled')) {
      // The refusal is shown with who answered, and what.
      yield* fetchOpenNotice();
    }
    throw error;
  }
}
