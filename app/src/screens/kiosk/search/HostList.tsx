import type {DirectoryEntry} from '@reception/core/api/directory';
import {readQuery} from '@reception/core/directory/query';
import {Card} from 'components/Card';
import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {HostRow} from 'screens/kiosk/search/HostRow';
import {MatchCount} from 'screens/kiosk/search/MatchCount';
import {NoHosts} from 'screens/kiosk/search/NoHosts';
import {useHostSearch} from 'store/directory/hooks';

const PAGE_SIZE = 50;
const USUAL_ROW_HEIGHT = 100;

// A keystroke then refills the rows on screen, which is quicker than making new ones.
const byPlace = (_: DirectoryEntry, index: number): string => String(index);

export interface HostListProps {
  query: string;
  onPick: (host: DirectoryEntry) => void;
  /** Offered when nobody is found. */
  onContactReception?: () => void;
}

export function HostList({
  query,
  onPick,
  onContactReception,
}: HostListProps): ReactElement {
  const {t} = useTranslation();
  const [scrolled, setScrolled] = useState({query, limit: PAGE_SIZE});
  const limit = scrolled.query === query ? scrolled.limit : PAGE_SIZE;
  const matches = useHostSearch(query, limit);
  const readings = useMemo(() => readQuery(query), [query]);

  const list = useRef<FlatList<DirectoryEntry>>(null);
  const hasScrolled = useRef(false);
  useLayoutEffect(() => {
    // In a browser even a scroll to where it is forces a layout.
    if (hasScrolled.current) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [query]);
  const {height} = useWindowDimensions();

  const renderItem = useCallback(
    ({item}: {item: DirectoryEntry}) => (
      <HostRow host={item} readings={readings} onPick={onPick} />
    ),
    [readings, onPick],
  );

  return (
    <View style={styles.space}>
      <MatchCount matches={matches} />
      <Card flush style={styles.card}>
        {matches?.people.length ? (
          <FlatList
            ref={list}
            aria-label={t('search.results')}
            role="group"
            data={matches.people}
            renderItem={renderItem}
            onEndReached={() =>
              matches.more && setScrolled({query, limit: limit * 2})
            }
            keyExtractor={byPlace}
            onScroll={({nativeEvent}) =>
              (hasScrolled.current = nativeEvent.contentOffset.y > 0)
            }
            initialNumToRender={Math.ceil(height / USUAL_ROW_HEIGHT)}
            windowSize={2}
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          <NoHosts
            hasSearched={matches !== null && readings.length > 0}
            onContactReception={onContactReception}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flex: 1},
  card: {flexShrink: 1},
});
