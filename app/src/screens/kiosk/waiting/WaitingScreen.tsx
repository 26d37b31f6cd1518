import {useFocusEffect} from '@react-navigation/native';
import {SECOND_MS} from '@reception/core/time/durations';
import {Card} from 'components/Card';
import {KioskFrame} from 'layouts/KioskFrame';
import noop from 'lodash/noop';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectOffline} from 'store/connection/selectors';
import {useAppDispatch, useAppSelector, useNow} from 'store/hooks';
import {phaseOf} from 'store/visit/phase';
import {selectCurrentVisit} from 'store/visit/selectors';
import {waitingViewChanged} from 'store/visit/slice';
import {OfflineBanner} from '../components/OfflineBanner';
import {useBackButton} from '../useBackButton';
import {Actions} from './Actions';
import {Emblem} from './Emblem';
import {Message} from './Message';

export function WaitingScreen(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const visit = useAppSelector(selectCurrentVisit);
  const offline = useAppSelector(selectOffline);
  const now = useNow(SECOND_MS);

  // Leaving takes one of the buttons, so that a stray press cancels nothing.
  useBackButton(noop);
  useFocusEffect(
    useCallback(() => {
      dispatch(waitingViewChanged(true));
      return () => void dispatch(waitingViewChanged(false));
    }, [dispatch]),
  );

  if (!visit) {
    return null;
  }
  const situation = {...visit, offline, phase: phaseOf(visit.progress, now)};
  return (
    <KioskFrame
      header={{title: t('kiosk.waiting.title')}}
      banner={<OfflineBanner />}
      footer={<Actions situation={situation} />}>
      <Card style={styles.card}>
        <Emblem situation={situation} now={now} />
        <Message situation={situation} />
      </Card>
    </KioskFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: '80%',
    marginVertical: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
