import type {DirectoryEntry} from '@reception/core/api/directory';
import {readQuery} from '@reception/core/directory/query';
import {Announcement} from 'components/Announcement';
import {Card} from 'components/Card';
import {leastRowHeight} from 'components/ListRow';
import {Sealed} from 'components/plain';
import {useScale} from 'components/scale';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Typed} from './MarkedText';
import {NoHosts} from './NoHosts';
import {ScrollingHosts} from './ScrollingHosts';
import {useHostSearch} from 'store/directory/hooks';

const AT_TOP = {limit: 50, hasScrolled: false};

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
  const [height, setHeight] = useState(useWindowDimensions().height);
  const rowHeight = leastRowHeight(useScale());
  const [view, setView] = useState({...AT_TOP, query, listKey: 0});
  const {limit, hasScrolled, listKey} = view;
  if (view.query !== query && hasScrolled) {
    // A new list starts at the best match, and forgets the old rows' heights.
    setView({...AT_TOP, query, listKey: listKey + 1});
  }
  const matches = useHostSearch(query, limit);
  const readings = useMemo(() => readQuery(query), [query]);

  return (
    <View
      style={styles.space}
      // A screen that lies under another has no height.
      onLayout={({nativeEvent: {layout}}) =>
        setHeight(layout.height || height)
      }>
      <Announcement
        text={
          matches &&
          (matches.more
            ? t('search.foundMany')
            : t('search.found', {count: matches.people.length}))
        }
      />
      <Sealed>
        <Card flush style={styles.card}>
          {matches?.people.length ? (
            <Typed value={readings}>
              <ScrollingHosts
                key={listKey}
                people={matches.people}
                screenful={Math.ceil(height / rowHeight)}
                rowHeight={rowHeight}
                hasScrolled={hasScrolled}
                onScroll={() => setView({...view, query, hasScrolled: true})}
                onEndReached={() =>
                  matches.more && setView({...view, limit: limit * 2})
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
        </Card>
      </Sealed>
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flex: 1},
  card: {flexShrink: 1},
});
