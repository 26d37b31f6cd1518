import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {saveQuickReplies} from 'store/quickReplies/sagas';
import {quickRepliesWanted, selectQuickReplies} from 'store/quickReplies/slice';
import {useRequest} from 'store/requests';
import {QuickRepliesEditor} from './QuickRepliesEditor';

export function MyQuickRepliesScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {items, error} = useAppSelector(selectQuickReplies);
  const [save] = useRequest(saveQuickReplies);
  const load = useCallback(
    () => void dispatch(quickRepliesWanted()),
    [dispatch],
  );
  useFocusEffect(load);

  const areMine = items?.some(({staffId}) => staffId !== null);
  return (
    <QuickRepliesEditor
      items={items}
      loadError={error && t(`errors.${error}`)}
      intro={areMine ? undefined : t('staff.quickReplies.introDefaults')}
      keepOne={!areMine}
      onRetry={load}
      onSave={save}
    />
  );
}
