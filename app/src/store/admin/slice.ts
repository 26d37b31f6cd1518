import type {Organisation, Overview} from '@reception/core/api/organisation';
import type {SubCompany} from '@reception/core/api/subCompanies';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiErrorCode} from 'services/apiError';
import {rootReducer} from 'store/rootReducer';
import {sessionEnded} from 'store/session/slice';

/** What every admin screen draws on. */
export interface Office {
  organisation: Organisation;
  overview: Overview;
  subCompanies: SubCompany[];
}

interface AdminState {
  office: Office | null;
  error: ApiErrorCode | null;
  uploads: number;
  /** How many invitations the running "Invite all" has mailed. */
  invited: number;
}

const initialState: AdminState = {
  office: null,
  error: null,
  uploads: 0,
  invited: 0,
};

export const adminSlice = createSlice({
  name: 'admin',
  initialState,
  reducers: {
    officeOutdated(state) {
      state.error = null;
    },
    officeReceived(state, {payload}: PayloadAction<Office>) {
      state.office = payload;
    },
    officeFailed(state, {payload}: PayloadAction<ApiErrorCode>) {
      state.error = payload;
    },
    uploadStarted(state) {
      state.uploads += 1;
    },
    uploadEnded(state) {
      state.uploads = Math.max(state.uploads - 1, 0);
    },
    invitationsCounted(state, {payload}: PayloadAction<number>) {
      state.invited = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
}).injectInto(rootReducer);

export const {
  officeOutdated,
  officeReceived,
  officeFailed,
  uploadStarted,
  uploadEnded,
  invitationsCounted,
} = adminSlice.actions;
