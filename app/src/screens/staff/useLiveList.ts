import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import type {LiveList} from 'store/liveList';

interface ListProps<Item> {
  items: Item[];
  loading: boolean;
  error: string | null;
  onRefresh: () => void;
  onEndReached: () => void;
}

/** A live list as `PagedList`'s props. It is fetched when its screen is first shown. */
export function useLiveList<Item>(list: LiveList<Item>): ListProps<Item> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {query, items, next, loading, error} = useAppSelector(list.select);
  const isNew = query === null;
  useFocusEffect(
    useCallback(() => {
      if (isNew) {
        dispatch(list.refreshed());
      }
    }, [dispatch, list, isNew]),
  );
  return {
    items,
    loading: isNew || loading,
    error: error && t(`errors.${error}`),
    onRefresh: () => dispatch(list.refreshed()),
    onEndReached: () => next && dispatch(list.moreWanted()),
  };
}
