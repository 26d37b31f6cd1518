import type {DirectoryEntry} from '@reception/core/api/directory';
import {readQuery} from '@reception/core/directory/query';
import type {Matches} from '@reception/core/directory/resultPage';
import {Announcement} from 'components/Announcement';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHostSearch} from 'store/directory/hooks';
import {useQuery} from './HostSearch';
import {Typed} from './MarkedText';
import {NoHosts} from './NoHosts';
import {ScrollingHosts} from './ScrollingHosts';

const FIRST_PAGE = 50;

export interface HostChoices {
  onPick: (host: DirectoryEntry) => void;
  /** Offered when nobody is found. */
  onContactReception: () => void;
}

function useCountInWords(
  matches: Matches<DirectoryEntry> | null,
): string | null {
  const {t} = useTranslation();
  const more = matches?.more;
  const count = matches?.people.length;
  return useMemo(() => {
    if (count === undefined) {
      return null;
    }
    return more ? t('search.foundMany') : t('search.found', {count});
  }, [t, more, count]);
}

export function HostResults({
  screenful,
  onPick,
  onContactReception,
}: HostChoices & {screenful: number}): ReactElement {
  const [query] = useQuery();
  const [paging, setPaging] = useState({query, limit: FIRST_PAGE});
  const limit = paging.query === query ? paging.limit : FIRST_PAGE;
  const matches = useHostSearch(query, limit);
  const readings = useMemo(() => readQuery(query), [query]);

  return (
    <>
      <Announcement text={useCountInWords(matches)} />
      {matches?.people.length ? (
        <Typed value={readings}>
          <ScrollingHosts
            query={query}
            people={matches.people}
            screenful={screenful}
            onEndReached={() =>
              matches.more && setPaging({query, limit: limit * 2})
            }
            onPick={onPick}
          />
        </Typed>
      ) : (
        <NoHosts
          hasSearched={matches !== null && readings.length > 0}
          onContactReception={onContactReception}
        />
      )}
    </>
  );
}
