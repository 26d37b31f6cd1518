import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Calls a stable function again and again while the screen is in view. */
export function usePolling(poll: () => void, everyMs: number): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(poll, everyMs);
      return () => clearInterval(timer);
    }, [poll, everyMs]),
  );
}
