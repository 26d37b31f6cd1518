import {combineSlices} from '@reduxjs/toolkit';
import {connectionSlice} from 'store/connection/slice';
import {directorySlice} from 'store/directory/slice';
import {feedbackSlice} from 'store/feedback/slice';
import {kioskSlice} from 'store/kiosk/slice';
import {sessionSlice} from 'store/session/slice';
import {visitSlice} from 'store/visit/slice';

/** Code that loads later adds its slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  connectionSlice,
  directorySlice,
  feedbackSlice,
  kioskSlice,
  sessionSlice,
  visitSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
