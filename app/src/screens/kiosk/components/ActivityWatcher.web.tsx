import {type ReactNode, useEffect} from 'react';

// A screen reader sends only `click`, and an on-screen keyboard may send only `input`.
const SIGNS_OF_LIFE = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

interface Props {
  onActivity: () => void;
  children: ReactNode;
}

export function ActivityWatcher({onActivity, children}: Props): ReactNode {
  useEffect(() => {
    const watch = new AbortController();
    for (const type of SIGNS_OF_LIFE) {
      document.addEventListener(type, onActivity, {
        capture: true,
        passive: true,
        signal: watch.signal,
      });
    }
    return () => watch.abort();
  }, [onActivity]);
  return children;
}
