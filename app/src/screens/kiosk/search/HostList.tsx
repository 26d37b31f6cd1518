import type {DirectoryEntry} from '@reception/core/api/directory';
import {readQuery} from '@reception/core/directory/query';
import {Announcement} from 'components/Announcement';
import {Card} from 'components/Card';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {HostRow} from './HostRow';
import {Typed} from './MarkedText';
import {NoHosts} from './NoHosts';
import {useHostSearch} from 'store/directory/hooks';

const USUAL_ROW_HEIGHT = 100;
const AT_TOP = {limit: 50, hasScrolled: false};

// A keystroke then refills the rows on screen, which is quicker than making new ones.
const byPlace = (_: DirectoryEntry, index: number): string => String(index);

export interface HostListProps {
  query: string;
  onPick: (host: DirectoryEntry) => void;
  /** Offered when nobody is found. */
  onContactReception: () => void;
}

export function HostList({
  query,
  onPick,
  onContactReception,
}: HostListProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [view, setView] = useState({...AT_TOP, query, listKey: 0});
  const {limit, hasScrolled, listKey} = view;
  if (view.query !== query && hasScrolled) {
    // A new list starts at the best match, and forgets the old rows' heights.
    setView({...AT_TOP, query, listKey: listKey + 1});
  }
  const matches = useHostSearch(query, limit);
  const readings = useMemo(() => readQuery(query), [query]);

  const renderItem = useCallback(
    ({item}: {item: DirectoryEntry}) => <HostRow host={item} onPick={onPick} />,
    [onPick],
  );

  return (
    <View style={styles.space}>
      <Announcement
        text={
          matches &&
          (matches.more
            ? t('search.foundMany')
            : t('search.found', {count: matches.people.length}))
        }
      />
      <Card flush style={styles.card}>
        {matches?.people.length ? (
          <Typed value={readings}>
            <FlatList
              key={listKey}
              aria-label={t('search.results')}
              role="group"
              data={matches.people}
              keyExtractor={byPlace}
              renderItem={renderItem}
              initialNumToRender={Math.ceil(height / USUAL_ROW_HEIGHT)}
              // Rows out of sight slow typing down, and are needed only for scrolling.
              windowSize={hasScrolled ? 5 : 1.5}
              onScroll={() =>
                hasScrolled || setView({...view, query, hasScrolled: true})
              }
              onEndReached={() =>
                matches.more &&
                setView({query, listKey, hasScrolled: true, limit: limit * 2})
              }
              onEndReachedThreshold={2}
              keyboardShouldPersistTaps="handled"
            />
          </Typed>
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
