import {useEffect} from 'react';

/** Has the browser ask before the page is closed or reloaded. */
export function useCloseWarning(when: boolean): void {
  useEffect(() => {
    const warn = (event: Event): void => event.preventDefault();
    if (when) {
      window.addEventListener('beforeunload', warn);
    }
    return () => window.removeEventListener('beforeunload', warn);
  }, [when]);
}
