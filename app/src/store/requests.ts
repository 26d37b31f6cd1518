import {
  type ActionCreatorWithPreparedPayload,
  createAction,
} from '@reduxjs/toolkit';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {ApiError, isApiError} from 'services/apiError';
import {reportError} from 'services/crashReports';
import {showError} from 'store/feedback/slice';
import {call, type SagaGenerator, takeEvery} from 'typed-redux-saga';

export type Outcome<Value> =
  {ok: true; value: Value} | {ok: false; error: ApiError};

type Settle<Value> = (outcome: Outcome<Value>) => void;

/** An action that a saga serves, and whose outcome goes back to its sender. */
export type Request<Payload, Value> = ActionCreatorWithPreparedPayload<
  [payload: Payload, settle?: Settle<Value>],
  Payload,
  string,
  never,
  {settle?: Settle<Value>}
>;

export function createRequest<Payload = void, Value = void>(
  type: string,
): Request<Payload, Value> {
  return createAction(type, (payload: Payload, settle?: Settle<Value>) => ({
    payload,
    meta: {settle},
  }));
}

/** Runs `work` for each such request, and hands back what it returns or throws. */
export function* serve<Payload, Value>(
  request: Request<Payload, Value>,
  work: (payload: Payload) => Generator<unknown, Value>,
): SagaGenerator<void> {
  yield* takeEvery(request.match, function* ({payload, meta}) {
    // What remains if the session ends meanwhile.
    let outcome: Outcome<Value> = failed(new ApiError('unauthenticated'));
    try {
      const value: unknown = yield* call(() => work(payload));
      outcome = {ok: true, value: value as Value};
    } catch (error) {
      outcome = failed(error);
    } finally {
      meta.settle?.(outcome);
    }
  });
}

function failed(error: unknown): Outcome<never> {
  if (isApiError(error)) {
    return {ok: false, error};
  }
  reportError(error);
  return {ok: false, error: new ApiError('internal')};
}

/** The function that sends a request, and whether one is under way. It never rejects. */
export function useRequest<Payload, Value>(
  request: Request<Payload, Value>,
  {snackbar = false}: {snackbar?: boolean} = {},
): [send: (payload: Payload) => Promise<Outcome<Value>>, pending: boolean] {
  const dispatch = useDispatch();
  const [underWay, setUnderWay] = useState(0);
  const send = useCallback(
    async (payload: Payload) => {
      setUnderWay((count) => count + 1);
      const outcome = await new Promise<Outcome<Value>>((settle) => {
        dispatch(request(payload, settle));
      });
      setUnderWay((count) => count - 1);
      if (snackbar && !outcome.ok) {
        dispatch(showError(outcome.error.code));
      }
      return outcome;
    },
    [dispatch, request, snackbar],
  );
  return [send, underWay > 0];
}
