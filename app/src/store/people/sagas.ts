import {accountApi} from '@reception/core/api/accounts';
import {staffApi, type presence, type Staff} from '@reception/core/api/staff';
import type {Language} from '@reception/core/text/languages';
import {staffEvents} from 'store/connection/events';
import {callApi, keepAlive} from 'store/effects';
import {createLiveList} from 'store/liveList';
import {createRequest, serve} from 'store/requests';
import {selectMe} from 'store/session/selectors';
import {meReceived} from 'store/session/slice';
import {put, select, takeEvery, type SagaGenerator} from 'typed-redux-saga';
import type * as z from 'zod';

type Presence = z.infer<typeof presence>;

export const setPresence = createRequest<
  {id: string} & Partial<Presence>,
  Staff
>('people/setPresence');
/** Brings someone into the list, whatever page they are on. */
export const fetchColleague = createRequest<string>('people/fetchColleague');
export const setMyLanguage = createRequest<Language>('people/setMyLanguage');

/** Those whose status a receptionist may set. */
export const colleagueList = createLiveList<Staff>({
  name: 'colleagueList',
  fetchPage: (query) => callApi(staffApi.list, {query}),
});

export function* peopleSaga(): SagaGenerator<void> {
  yield* keepAlive(colleagueList.saga);
  yield* takeEvery(staffEvents.staffChanged, function* ({payload}) {
    const {query} = yield* select(colleagueList.select);
    if (query !== null) {
      yield* put(
        payload.more
          ? colleagueList.refreshed()
          : colleagueList.changed(payload),
      );
    }
  });
  yield* serve(setPresence, function* ({id, ...body}) {
    const person = yield* callApi(staffApi.setStatus, {params: {id}, body});
    yield* put(colleagueList.changed({items: [person]}));
    const me = yield* select(selectMe);
    if (id === me.id) {
      yield* put(meReceived({...me, ...person}));
    }
    return person;
  });
  yield* serve(fetchColleague, function* (id) {
    yield* put(
      colleagueList.added(yield* callApi(staffApi.get, {params: {id}})),
    );
  });
  yield* serve(setMyLanguage, function* (language) {
    yield* put(
      meReceived(yield* callApi(accountApi.updateMe, {body: {language}})),
    );
  });
}
