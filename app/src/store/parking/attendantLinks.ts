import {
  type AttendantLink,
  type MadeAttendantLink,
  parkingApi,
} from '@reception/core/api/parking';
import {callApi} from 'store/effects';
import {createLiveList} from 'store/liveList';
import {createRequest, serve} from 'store/requests';
import {fork, put, type SagaGenerator} from 'typed-redux-saga';

export const linkList = createLiveList<AttendantLink>({
  name: 'attendantLinkList',
  fetchPage: ({after}) => callApi(parkingApi.attendantLinks, {query: {after}}),
});

export const makeLink = createRequest<{name: string}, MadeAttendantLink>(
  'parking/makeLink',
);
export const revokeLink = createRequest<string>('parking/revokeLink');

export function* attendantLinksSaga(): SagaGenerator<void> {
  yield* fork(linkList.saga);
  yield* serve(makeLink, function* (body) {
    const made = yield* callApi(parkingApi.makeAttendantLink, {body});
    yield* put(linkList.refreshed());
    return made;
  });
  yield* serve(revokeLink, function* (id) {
    yield* callApi(parkingApi.revokeAttendantLink, {params: {id}});
    yield* put(linkList.changed({items: [], removed: [id]}));
  });
}
