import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from 'components/PagedList';
import {Page} from 'layouts/Page';
import {useAppSelector} from 'store/hooks';
import {historyList} from 'store/inbox/lists';
import {selectHistory} from 'store/inbox/selectors';
import {useLiveList} from '../useLiveList';
import {useOpenNotice} from './useOpenNotice';
import {VisitRow} from './VisitRow';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const openNotice = useOpenNotice();
  return (
    <Page scroll={false}>
      <PagedList
        {...useLiveList(historyList)}
        items={useAppSelector(selectHistory)}
        renderItem={(visit) => <VisitRow visit={visit} onOpen={openNotice} />}
        empty={{
          icon: 'history',
          title: t('staff.history.empty'),
          hint: t('staff.history.emptyHint'),
        }}
      />
    </Page>
  );
}
