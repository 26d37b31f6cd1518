import {keepAlive, type Saga} from 'store/effects';
import {eventChannel} from 'redux-saga';
import {type SagaGenerator, take} from 'typed-redux-saga';

const added: Saga[] = [];
const runners = new Set<(saga: Saga) => void>();

/** For code that loads on demand: the saga runs now, and in every later staff session. */
export function addStaffSaga(saga: Saga): void {
  added.push(saga);
  runners.forEach((run) => run(saga));
}

export function* lateStaffSagas(): SagaGenerator<void> {
  const additions = eventChannel<Saga>((run) => {
    runners.add(run);
    return () => runners.delete(run);
  });
  try {
    for (const saga of added) {
      yield* keepAlive(saga);
    }
    for (;;) {
      yield* keepAlive(yield* take(additions));
    }
  } finally {
    additions.close();
  }
}
