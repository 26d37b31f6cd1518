import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {SearchField} from 'components/SearchField';
import type {StateMessageProps} from 'components/StateMessage';
import {Page} from 'layouts/Page';
import {useLiveList} from 'screens/staff/useLiveList';
import type {Collection} from 'store/admin/createCollection';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import type {Identified} from 'store/liveList';
import {useAdminNavigation} from '../navigators/routes';

interface Props<Item extends Identified> {
  collection: Collection<Item>;
  row: (item: Item) => ListRowProps;
  empty: StateMessageProps;
  /** The main button's label. Without it, nothing can be added here. */
  addLabel?: string;
  /** Under the search field. */
  children?: ReactNode;
}

/** The list of every admin tab: searched and paged by the server; a row opens its form. */
export function RecordList<Item extends Identified>({
  collection: {list},
  row,
  empty,
  addLabel,
  children,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAdminNavigation();
  const query = useAppSelector(list.select).query ?? '';
  const paging = useLiveList(list);
  const canSearch = query !== '' || paging.loading || paging.items.length > 0;
  return (
    <Page
      scroll={false}
      footer={
        addLabel && (
          <Button
            icon="plus"
            label={addLabel}
            onPress={() => navigation.navigate('Add')}
          />
        )
      }>
      <PagedList
        {...paging}
        empty={query ? {icon: 'magnify', title: t('common.noMatches')} : empty}
        header={
          (canSearch || children) && (
            <>
              {canSearch && (
                <SearchField
                  label={t('common.search')}
                  value={query}
                  onChange={(text) => dispatch(list.searched(text))}
                />
              )}{' '}
              {children}
            </>
          )
        }
        renderItem={(item) => (
          <ListRow
            {...row(item)}
            testID="record-row"
            onPress={() => navigation.navigate('Edit', {id: item.id})}
          />
        )}
      />
    </Page>
  );
}
