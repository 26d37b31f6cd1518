import {useEffect} from 'react';

export function useKeepAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | null> | undefined;
    // A browser drops the lock whenever the page is hidden. It has none to give
    // over plain HTTP, and may refuse one on low battery.
    const hold = () => {
      if (!document.hidden) {
        lock = navigator.wakeLock?.request().catch(() => null);
      }
    };
    hold();
    document.addEventListener('visibilitychange', hold);
    return () => {
      document.removeEventListener('visibilitychange', hold);
      void lock?.then((held) => held?.release());
    };
  }, []);
}
