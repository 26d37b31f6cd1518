import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiErrorCode} from 'services/apiError';

type Feedback = {text: string} | {errorCode: ApiErrorCode};

const initialState: {current: Feedback | null} = {current: null};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    showMessage: (_, {payload}: PayloadAction<string>) => ({
      current: {text: payload},
    }),
    showError: (_, {payload}: PayloadAction<ApiErrorCode>) => ({
      current: {errorCode: payload},
    }),
    feedbackDismissed: () => initialState,
  },
  selectors: {selectFeedback: ({current}) => current},
});

export const {showMessage, showError, feedbackDismissed} =
  feedbackSlice.actions;
export const {selectFeedback} = feedbackSlice.selectors;
