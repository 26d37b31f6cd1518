import {visitApi, type StaffVisit} from '@reception/core/api/visits';
import {callApi} from 'store/effects';
import {newerVisit} from 'store/inbox/slice';
import {createLiveList} from 'store/liveList';

export const inboxList = createLiveList<StaffVisit>({
  name: 'inboxList',
  fetchPage: ({after}) => callApi(visitApi.inbox, {query: {after}}),
  // Answered ones too: the screen hides them, and their version stops an older copy from returning.
  admits: () => true,
  newer: newerVisit,
});

export const historyList = createLiveList<StaffVisit>({
  name: 'historyList',
  fetchPage: ({after}) => callApi(visitApi.history, {query: {after}}),
  admits: () => true,
  newer: newerVisit,
});
