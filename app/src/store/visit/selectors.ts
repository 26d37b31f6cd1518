import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from 'store/rootReducer';
import type {SavedVisits} from 'store/visit/slice';

export const selectAttempt = ({visit}: RootState): SavedVisits['attempt'] =>
  visit.attempt;

export const selectCurrentVisit = ({
  visit,
}: RootState): SavedVisits['current'] => visit.current;

export const selectCurrentVisitId = ({visit}: RootState): string | undefined =>
  visit.current?.progress.id;

export const selectUnsentCancels = ({visit}: RootState): string[] =>
  visit.unsentCancels;

export const selectWaitingInView = ({visit}: RootState): boolean =>
  visit.waitingInView;

export const selectSavedVisits = createSelector(
  [selectAttempt, selectCurrentVisit, selectUnsentCancels],
  (attempt, current, unsentCancels): SavedVisits => ({
    attempt,
    current,
    unsentCancels,
  }),
);
