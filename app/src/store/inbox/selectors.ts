import type {StaffVisit} from '@reception/core/api/visits';
import {canBeAnswered, isOpen} from '@reception/core/visits/states';
import {createSelector} from '@reduxjs/toolkit';
import {historyList, inboxList} from 'store/inbox/lists';
import {newerVisit, selectArrivedId, selectOpenNotice} from 'store/inbox/slice';
import type {RootState} from 'store/rootReducer';

export function isAnswerable(
  {state, answerableUntil}: StaffVisit,
  now: number,
): boolean {
  return canBeAnswered(state) && Date.parse(answerableUntil ?? '') > now;
}

const newestFirst = (visits: StaffVisit[]): StaffVisit[] =>
  [...visits].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

export const selectUnanswered = createSelector(
  (state: RootState) => inboxList.select(state).items,
  (visits) => newestFirst(visits.filter(({state}) => canBeAnswered(state))),
);

export const selectHistory = createSelector(
  (state: RootState) => historyList.select(state).items,
  newestFirst,
);

/** The visitors who are watching a countdown. */
export const selectWaiting = createSelector(selectUnanswered, (visits) =>
  visits.filter(({state}) => isOpen(state)),
);

/** The visitor who came last, for as long as they wait. */
export const selectLatestArrival = (state: RootState): StaffVisit | undefined =>
  selectWaiting(state).find(({id}) => id === selectArrivedId(state));

/** The newest copy there is, so that a notice opens without waiting for the server. */
export function selectVisit(
  state: RootState,
  visitId: string,
): StaffVisit | null {
  return [
    selectOpenNotice(state)?.visit,
    ...inboxList.select(state).items,
    ...historyList.select(state).items,
  ].reduce<StaffVisit | null>(
    (held, visit) => (visit?.id === visitId ? newerVisit(held, visit) : held),
    null,
  );
}
