import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {serverNow} from 'services/clock';
import type {AppStore} from 'store/createStore';
import type {RootState} from 'store/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The server's time, with a new render every so often. */
export function useNow(everyMs: number): number {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
