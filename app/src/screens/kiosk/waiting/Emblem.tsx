import {SECOND_MS} from '@reception/core/time/durations';
import {Disc} from 'components/Disc';
import {Icon} from 'components/Icon';
import {IconDisc} from 'components/IconDisc';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig} from 'store/kiosk/selectors';
import {HostAvatar} from './HostAvatar';
import {Countdown} from './Countdown';
import {counterpart, type Situation} from './wording';

const LARGEST = 192;

interface Props {
  situation: Situation;
  now: number;
}

/** The picture above the words, which tells the state from across the lobby. */
export function Emblem({situation, now}: Props): ReactElement {
  const size = Math.min(LARGEST, useWindowDimensions().height / 6);
  const {replyTimeoutSec} = useAppSelector(selectKioskConfig).organisation;
  const face = <HostAvatar host={counterpart(situation)} size={size} />;
  switch (situation.phase) {
    case 'counting':
      return (
        <Countdown
          size={size * 1.25}
          leftMs={Math.max(0, Date.parse(situation.progress.expiresAt) - now)}
          totalMs={replyTimeoutSec * SECOND_MS}>
          {face}
        </Countdown>
      );
    case 'answered':
      return (
        <View>
          {face}
          <View style={styles.badge}>
            <Disc size={size / 3} color="action">
              <Icon name="check-bold" color="white" size={size / 5} />
            </Disc>
          </View>
        </View>
      );
    case 'unanswered':
      return <IconDisc name="clock-outline" tone="warning" size={size} />;
    case 'unreachable':
      return (
        <IconDisc name="message-alert-outline" tone="danger" size={size} />
      );
    case 'outOfTouch':
      return <IconDisc name="cloud-off-outline" tone="warning" size={size} />;
  }
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', right: 0, bottom: 0},
});
