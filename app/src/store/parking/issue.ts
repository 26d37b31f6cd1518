import {
  type IssuedTicket,
  type NewTicket,
  parkingApi,
} from '@reception/core/api/parking';
import {callApi} from 'store/effects';
import {createRequest, serve} from 'store/requests';
import type {SagaGenerator} from 'typed-redux-saga';

/** The ticket goes to the screen that asked and never into the store, so it leaves with the visitor. */
export const issueTicket = createRequest<NewTicket, IssuedTicket>(
  'parking/issue',
);

export function* issueSaga(): SagaGenerator<void> {
  yield* serve(issueTicket, (body) => callApi(parkingApi.issue, {body}));
}
