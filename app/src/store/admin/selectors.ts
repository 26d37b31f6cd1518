import {createSelector} from '@reduxjs/toolkit';
import type {ApiErrorCode} from 'services/apiError';
import type {RootState} from 'store/rootReducer';
import {adminSlice, type Office} from './slice';

const selectAdmin = (state: RootState) =>
  adminSlice.selectSlice(state as never);

export const selectHasOffice = (state: RootState): boolean =>
  selectAdmin(state).office !== null;

export const selectOfficeError = (state: RootState): ApiErrorCode | null =>
  selectAdmin(state).error;

/** For screens behind `OfficeGate`, where it is always known. */
export function selectOffice(state: RootState): Office {
  const {office} = selectAdmin(state);
  if (!office) {
    throw new Error('The office has not been loaded');
  }
  return office;
}

const selectSubCompanies = (state: RootState) =>
  selectOffice(state).subCompanies;

export const selectSubCompanyOptions = createSelector(
  selectSubCompanies,
  (all) => all.map(({id, name}) => ({value: id, label: name})),
);

export const selectSubCompaniesById = createSelector(
  selectSubCompanies,
  (all) => new Map(all.map((subCompany) => [subCompany.id, subCompany])),
);

/** With one sub-company there is nothing to choose. */
export function selectOnlySubCompanyId(state: RootState): string | undefined {
  const all = selectSubCompanies(state);
  return all.length === 1 ? all[0]?.id : undefined;
}

export const selectIsUploading = (state: RootState): boolean =>
  selectAdmin(state).uploads > 0;

export const selectInvitedCount = (state: RootState): number =>
  selectAdmin(state).invited;
