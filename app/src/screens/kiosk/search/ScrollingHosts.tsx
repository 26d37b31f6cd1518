import type {DirectoryEntry} from '@reception/core/api/directory';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {HostRow} from './HostRow';

const NOBODY: DirectoryEntry[] = [];
const byPlace = (_: DirectoryEntry, index: number): string => String(index);

interface Props {
  people: DirectoryEntry[];
  /** How many rows it takes to fill the list's space. */
  screenful: number;
  rowHeight: number;
  hasScrolled: boolean;
  onScroll: () => void;
  onEndReached: () => void;
  onPick: (host: DirectoryEntry) => void;
}

/**
 * The rows in sight are the list's header, which it neither measures one by one nor adds to after each key.
 * Keyed by place, they are refilled and not made anew. The others are a blank until someone scrolls.
 */
export function ScrollingHosts({
  people,
  screenful,
  rowHeight,
  hasScrolled,
  onScroll,
  onEndReached,
  onPick,
}: Props): ReactElement {
  const {t} = useTranslation();
  const renderItem = useCallback(
    ({item}: {item: DirectoryEntry}) => <HostRow host={item} onPick={onPick} />,
    [onPick],
  );
  const others = people.slice(screenful);
  return (
    <FlatList
      aria-label={t('search.results')}
      role="group"
      ListHeaderComponent={
        <>
          {people.slice(0, screenful).map((host, place) => (
            <HostRow key={place} host={host} onPick={onPick} />
          ))}
        </>
      }
      data={hasScrolled ? others : NOBODY}
      ListEmptyComponent={
        <View
          style={{height: Math.min(others.length, screenful) * rowHeight}}
        />
      }
      keyExtractor={byPlace}
      renderItem={renderItem}
      initialNumToRender={screenful}
      windowSize={5}
      onScroll={hasScrolled ? undefined : onScroll}
      onEndReached={hasScrolled ? onEndReached : undefined}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}
