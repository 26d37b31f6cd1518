import type {DirectoryEntry} from '@reception/core/api/directory';
import {currentCopy} from 'store/directory/staffCopy';
import type {RootState} from 'store/rootReducer';

export const selectHasStaffCopy = ({directory}: RootState): boolean =>
  directory.revision > 0;

export const selectHost = (
  state: RootState,
  id: string | null | undefined,
): DirectoryEntry | undefined =>
  id && selectHasStaffCopy(state) ? currentCopy().index().get(id) : undefined;
