import {
  parkingApi,
  type Extension,
  type StaffTicket,
} from '@reception/core/api/parking';
import {staffEvents} from 'store/connection/events';
import {callApi} from 'store/effects';
import {createLiveList} from 'store/liveList';
import {createRequest, serve} from 'store/requests';
import type {RootState} from 'store/rootReducer';
import {fork, put, type SagaGenerator, takeEvery} from 'typed-redux-saga';

const newer = (held: StaffTicket, arrived: StaffTicket): StaffTicket =>
  arrived.version >= held.version ? arrived : held;

export const ticketList = createLiveList<StaffTicket>({
  name: 'ticketList',
  fetchPage: (query) => callApi(parkingApi.list, {query}),
  // The screen leaves out those that its search does not match.
  admits: () => true,
  newer,
});

/** A list of one, searched by id, so that the open ticket is kept current as the others are. */
export const openTicket = createLiveList<StaffTicket>({
  name: 'openTicket',
  *fetchPage({q: id = ''}) {
    return {
      items: [yield* callApi(parkingApi.get, {params: {id}})],
      next: null,
    };
  },
  admits: () => true,
  newer,
});

export function selectTicket(
  state: RootState,
  id: string,
): StaffTicket | undefined {
  const [first, second] = [ticketList, openTicket].map((list) =>
    list.select(state).items.find((ticket) => ticket.id === id),
  );
  return first && second ? newer(first, second) : (first ?? second);
}

export const extendTicket = createRequest<
  Extension & {id: string},
  StaffTicket
>('parking/extend');
export const voidTicket = createRequest<string, StaffTicket>('parking/void');

function* keep(ticket: StaffTicket): SagaGenerator<StaffTicket> {
  yield* put(ticketList.changed({items: [ticket]}));
  yield* put(openTicket.changed({items: [ticket]}));
  return ticket;
}

export function* deskSaga(): SagaGenerator<void> {
  yield* fork(ticketList.saga);
  yield* fork(openTicket.saga);
  yield* takeEvery(staffEvents.parkingChanged.match, ({payload}) =>
    keep(payload),
  );
  yield* serve(extendTicket, function* ({id, ...body}) {
    return yield* keep(yield* callApi(parkingApi.extend, {params: {id}, body}));
  });
  yield* serve(voidTicket, function* (id) {
    return yield* keep(yield* callApi(parkingApi.void, {params: {id}}));
  });
}
