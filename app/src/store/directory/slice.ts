import {createAction, createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from 'store/session/slice';

/** Rises with each change to the staff copy. Zero until there is one. */
const initialState = {revision: 0};

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    copyChanged(state) {
      state.revision += 1;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const {copyChanged} = directorySlice.actions;

export const syncDue = createAction('directory/syncDue');
