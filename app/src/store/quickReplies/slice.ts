import type {QuickReply} from '@reception/core/api/quickReplies';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiErrorCode} from 'services/apiError';
import {rootReducer} from 'store/rootReducer';
import {sessionEnded} from 'store/session/slice';

interface QuickRepliesState {
  /** `null` until they have loaded. */
  items: QuickReply[] | null;
  error: ApiErrorCode | null;
}

declare module 'store/rootReducer' {
  interface LateSlices {
    quickReplies: QuickRepliesState;
  }
}

const initialState: QuickRepliesState = {items: null, error: null};

const slice = createSlice({
  name: 'quickReplies',
  initialState,
  reducers: {
    quickRepliesWanted(state) {
      state.error = null;
    },
    quickRepliesReceived: (_, {payload}: PayloadAction<QuickReply[]>) => ({
      items: payload,
      error: null,
    }),
    quickRepliesNotLoaded(state, {payload}: PayloadAction<ApiErrorCode>) {
      state.error = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
}).injectInto(rootReducer);

export const {quickRepliesWanted, quickRepliesReceived, quickRepliesNotLoaded} =
  slice.actions;
export const selectQuickReplies = slice.selectSlice;
