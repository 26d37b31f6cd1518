import type {StaffVisit} from '@reception/core/api/visits';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiErrorCode} from 'services/apiError';
import {rootReducer} from 'store/rootReducer';
import {sessionEnded} from 'store/session/slice';

/** The notice whose screen is open. */
interface OpenNotice {
  visitId: string;
  visit: StaffVisit | null;
  error: ApiErrorCode | null;
}

interface InboxState {
  inView: boolean;
  open: OpenNotice | null;
  /** The visit that last started to wait. */
  arrivedId: string | null;
}

declare module 'store/rootReducer' {
  interface LateSlices {
    inbox: InboxState;
  }
}

const initialState: InboxState = {inView: false, open: null, arrivedId: null};

/** A visit arrived, by an event or as an answer. */
export const visitHeard = createAction<StaffVisit>('inbox/visitHeard');

/** A slow answer must not undo what an event has told. */
export function newerVisit(
  held: StaffVisit | null,
  arrived: StaffVisit,
): StaffVisit {
  return held && held.version > arrived.version ? held : arrived;
}

const slice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    inboxViewed(state, {payload}: PayloadAction<boolean>) {
      state.inView = payload;
    },
    visitorArrived(state, {payload}: PayloadAction<string>) {
      state.arrivedId = payload;
    },
    noticeOpened(state, {payload: visitId}: PayloadAction<string>) {
      const visit = state.open?.visitId === visitId ? state.open.visit : null;
      state.open = {visitId, visit, error: null};
    },
    noticeNotLoaded({open}, {payload}: PayloadAction<ApiErrorCode>) {
      if (open) {
        open.error = payload;
      }
    },
    noticeClosed(state, {payload: visitId}: PayloadAction<string>) {
      if (state.open?.visitId === visitId) {
        state.open = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(visitHeard, ({open}, {payload}) => {
        if (open?.visitId === payload.id) {
          open.visit = newerVisit(open.visit, payload);
        }
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectInboxInView: ({inView}) => inView,
    selectArrivedId: ({arrivedId}) => arrivedId,
    selectOpenNotice: ({open}) => open,
  },
}).injectInto(rootReducer);

export const {
  inboxViewed,
  visitorArrived,
  noticeOpened,
  noticeNotLoaded,
  noticeClosed,
} = slice.actions;
export const {selectInboxInView, selectArrivedId, selectOpenNotice} =
  slice.selectors;
