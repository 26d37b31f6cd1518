import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotLoaded} from 'components/NotLoaded';
import {Page} from 'layouts/Page';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {selectVisit} from 'store/inbox/selectors';
import {noticeClosed, noticeOpened, selectOpenNotice} from 'store/inbox/slice';
import {quickRepliesWanted} from 'store/quickReplies/slice';
import {Notice} from './Notice';
import type {VisitScreenProps} from './routes';

export function NoticeScreen({
  route,
  navigation,
}: VisitScreenProps<'Notice'>): ReactElement {
  const {visitId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const visit = useAppSelector((state) => selectVisit(state, visitId));
  const error = useAppSelector((state) => selectOpenNotice(state)?.error);

  useFocusEffect(
    useCallback(() => {
      dispatch(noticeOpened(visitId));
      // An admin may have changed the defaults, and no event tells of that.
      dispatch(quickRepliesWanted());
      return () => dispatch(noticeClosed(visitId));
    }, [dispatch, visitId]),
  );

  return visit ? (
    <Notice
      key={visitId}
      visit={visit}
      onDone={() => navigation.popTo('Visits')}
    />
  ) : (
    <Page>
      <NotLoaded
        error={error && t(`errors.${error}`)}
        onRetry={() => dispatch(noticeOpened(visitId))}
      />
    </Page>
  );
}
