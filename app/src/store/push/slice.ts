import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationPermission} from 'lib/notification';
import {rootReducer} from 'store/rootReducer';

interface PushState {
  /** `null` until it has been read. */
  permission: NotificationPermission | null;
}

declare module 'store/rootReducer' {
  interface LateSlices {
    push: PushState;
  }
}

const initialState: PushState = {
  permission: null,
};

const slice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionRead: (
      _,
      {payload}: PayloadAction<NotificationPermission | null>,
    ) => ({permission: payload}),
  },
  selectors: {
    selectPermission: ({permission}) => permission,
    /** Why this device cannot notify, if it cannot. */
    selectPushObstacle: ({permission}) =>
      permission === 'granted' ? null : permission,
  },
}).injectInto(rootReducer);

export const {permissionRead} = slice.actions;
export const {selectPermission, selectPushObstacle} = slice.selectors;

export const permissionWanted = createAction('push/permissionWanted');
