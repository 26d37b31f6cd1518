import type {DirectoryEntry} from '@reception/core/api/directory';
import {searchAtKiosk} from '@reception/core/directory/kioskSearch';
import type {Matches} from '@reception/core/directory/resultPage';
import {MINUTE_MS} from '@reception/core/time/durations';
import {useEffect, useMemo, useReducer} from 'react';
import {serverNow} from 'services/clock';
import {selectHost} from 'store/directory/selectors';
import {currentCopy} from 'store/directory/staffCopy';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig} from 'store/kiosk/selectors';

/** The person as they are now: a status lapses on time even when the server cannot say so. */
export function useCurrentStatus<Host extends DirectoryEntry | undefined>(
  host: Host,
): Host {
  const [checks, checkAgain] = useReducer((count: number) => count + 1, 0);
  const endsAt = host?.statusUntil ? Date.parse(host.statusUntil) : Infinity;
  const hasLapsed = endsAt <= serverNow();

  useEffect(() => {
    if (hasLapsed || endsAt === Infinity) {
      return undefined;
    }
    const timer = setTimeout(
      checkAgain,
      Math.min(endsAt - serverNow(), MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [endsAt, hasLapsed, checks]);

  return useMemo(
    () =>
      hasLapsed
        ? {...host, status: 'available', statusText: null, statusUntil: null}
        : host,
    [host, hasLapsed],
  );
}

/** One of this kiosk's staff, kept current. */
export function useHost(
  id: string | null | undefined,
): DirectoryEntry | undefined {
  return useCurrentStatus(useAppSelector((state) => selectHost(state, id)));
}

const isSame = (
  a: Matches<DirectoryEntry> | null,
  b: Matches<DirectoryEntry> | null,
): boolean =>
  a?.more === b?.more &&
  a?.people.length === b?.people.length &&
  (a?.people ?? []).every((person, at) => person === b?.people[at]);

/** The best matches, kept current, or `null` while a locked door is waiting for more letters. */
export function useHostSearch(
  query: string,
  limit: number,
): Matches<DirectoryEntry> | null {
  return useAppSelector((state) => {
    const {
      outside,
      organisation: {hiddenMinChars},
    } = selectKioskConfig(state);
    return searchAtKiosk(
      currentCopy().index(),
      query,
      {hiddenMinChars, outside},
      limit,
    );
  }, isSame);
}
