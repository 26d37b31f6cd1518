import type {RootState} from 'store/rootReducer';

export const selectOnline = ({connection}: RootState): boolean =>
  connection.status === 'online';

/** Unlike `!selectOnline`, false during the first attempt, so that no banner flashes. */
export const selectOffline = ({connection}: RootState): boolean =>
  connection.status === 'offline';
