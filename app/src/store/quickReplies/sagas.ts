import {
  quickReplyApi,
  type QuickReplyDraft,
} from '@reception/core/api/quickReplies';
import {isApiError} from 'services/apiError';
import {connected} from 'store/connection/slice';
import {callApi} from 'store/effects';
import {
  quickRepliesNotLoaded,
  quickRepliesReceived,
  quickRepliesWanted,
} from 'store/quickReplies/slice';
import {createRequest, serve} from 'store/requests';
import {put, takeLatest, type SagaGenerator} from 'typed-redux-saga';

export const saveQuickReplies =
  createRequest<QuickReplyDraft[]>('quickReplies/save');

export function* quickRepliesSaga(): SagaGenerator<void> {
  yield* takeLatest([quickRepliesWanted, connected], fetchQuickReplies);
  yield* serve(saveQuickReplies, function* (items) {
    const saved = yield* callApi(quickReplyApi.saveMine, {body: {items}});
    yield* put(quickRepliesReceived(saved.items));
  });
  yield* put(quickRepliesWanted());
}

function* fetchQuickReplies() {
  try {
    const {items} = yield* callApi(quickReplyApi.mine);
    yield* put(quickRepliesReceived(items));
  } catch (error) {
    if (!isApiError(error)) {
      throw error;
    }
    yield* put(quickRepliesNotLoaded(error.code));
  }
}
