import {runSaga, stdChannel} from 'redux-saga';
import {ApiError} from 'services/apiError';
import {reportError} from 'services/crashReports';
import {keepAlive} from 'store/effects';
import {createRequest, serve} from 'store/requests';
import {call, take} from 'typed-redux-saga';

jest.mock('services/crashReports');
jest.useFakeTimers();

const work = createRequest('test/work');

function start() {
  const channel = stdChannel();
  const task = runSaga({channel}, function* () {
    yield* keepAlive(() => serve(work, (job) => call(job)));
    yield* keepAlive(function* () {
      yield* take('test/break');
      throw new Error('broken');
    });
  });
  const send = (job) => new Promise((settle) => channel.put(work(job, settle)));
  return {channel, task, send};
}

beforeEach(() => reportError.mockClear());

test('a request learns its value or its refusal; only a fault is reported', async () => {
  const {send} = start();
  const refusal = new ApiError('email_taken', {field: 'email'});
  const fault = new TypeError('fault');
  expect(await send(() => Promise.reject(refusal))).toEqual({
    ok: false,
    error: refusal,
  });
  expect((await send(() => Promise.reject(fault))).error.code).toBe('internal');
  expect(await send(() => 7)).toEqual({ok: true, value: 7});
  expect(reportError.mock.calls).toEqual([[fault]]);
});

test('a saga that throws stops no other, and starts again', async () => {
  const {channel, send} = start();
  channel.put({type: 'test/break'});
  expect(await send(() => 7)).toEqual({ok: true, value: 7});
  await jest.advanceTimersByTimeAsync(1000);
  channel.put({type: 'test/break'});
  expect(reportError).toHaveBeenCalledTimes(2);
});

test('a request is settled when its session ends', async () => {
  const {task, send} = start();
  const outcome = send(() => new Promise(() => {}));
  task.cancel();
  expect((await outcome).ok).toBe(false);
});
