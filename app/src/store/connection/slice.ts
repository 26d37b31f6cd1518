import {createAction, createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from 'store/session/slice';

const initialState: {status: 'connecting' | 'online' | 'offline'} = {
  status: 'connecting',
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    /** Each time the socket is ready, or the app returns to view: fetch what was missed. */
    connected(state) {
      state.status = 'online';
    },
    disconnected(state) {
      state.status = 'offline';
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const {connected, disconnected} = connectionSlice.actions;

/** The socket refused the token. An HTTP call will renew it, or end the session. */
export const tokenRefused = createAction('connection/tokenRefused');
