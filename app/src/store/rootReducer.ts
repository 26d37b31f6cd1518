import {combineSlices} from '@reduxjs/toolkit';
import {connectionSlice} from 'store/connection/slice';
import {directorySlice} from 'store/directory/slice';
import {feedbackSlice} from 'store/feedback/slice';
import {kioskSlice} from 'store/kiosk/slice';
import {sessionSlice} from 'store/session/slice';
import {visitSlice} from 'store/visit/slice';

/** Code that loads later declares its state here, and calls `slice.injectInto(rootReducer)`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface LateSlices {}

export const rootReducer = combineSlices(
  connectionSlice,
  directorySlice,
  feedbackSlice,
  kioskSlice,
  sessionSlice,
  visitSlice,
).withLazyLoadedSlices<LateSlices>();

export type RootState = ReturnType<typeof rootReducer>;
