import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useIsWide} from 'components/useIsWide';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useAppSelector} from 'store/hooks';
import {selectHelpPhone} from 'store/kiosk/selectors';
import {theme} from 'theme/theme';
import {useIsRoomy} from '../useIsRoomy';
import {describe, needsHelpPhone, type Situation} from './wording';

/** Up to this many characters, a reply fits at the size that reads from two metres. */
const SHORT_REPLY = 50;

function Reply({text}: {text: string}): ReactElement {
  const isRoomy = useIsRoomy();
  const isShort = text.length <= SHORT_REPLY;
  return (
    <View style={[styles.bubble, isRoomy && styles.roomy]}>
      <Text
        testID="reply-text"
        center
        variant={isRoomy || isShort ? 'display' : 'title'}
        size={isRoomy && isShort ? 64 : undefined}>
        {text}
      </Text>
    </View>
  );
}

function Delivery({situation}: {situation: Situation}): ReactElement {
  const {t} = useTranslation();
  const {offline, progress} = situation;
  const step = progress.delivered ? 'delivered' : 'sending';
  return (
    <Stack row gap={3} style={styles.shrinking}>
      {progress.delivered && !offline ? (
        <Icon name="check-circle" color="action" />
      ) : (
        <Icon name={offline ? 'cloud-off-outline' : 'send-clock-outline'} />
      )}
      <Text color="muted" style={styles.shrinking}>
        {t(`kiosk.waiting.${offline ? 'reconnecting' : step}`)}
      </Text>
    </Stack>
  );
}

export function Message({situation}: {situation: Situation}): ReactElement {
  const {t} = useTranslation();
  const phone = useAppSelector(selectHelpPhone);
  const {title, hint} = describe(situation, t);
  const {replyText} = situation.progress;
  const isWide = useIsWide();
  const help =
    phone && needsHelpPhone(situation) ? t('kiosk.helpPhone', {phone}) : null;

  // A browser reads out an alert by itself. Phones have to be asked.
  const spoken = [title, replyText, help].filter(Boolean).join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <Stack center role="alert" style={styles.message}>
      <Text
        role="heading"
        aria-level={2}
        center
        variant={replyText || !isWide ? 'title' : 'heading'}>
        {title}
      </Text>
      {replyText ? <Reply text={replyText} /> : null}
      {hint ? (
        <Text center color="muted">
          {hint}
        </Text>
      ) : null}
      {situation.phase === 'counting' && <Delivery situation={situation} />}
      {help ? (
        <Text center variant="title" color="brandDeep">
          {help}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: {alignSelf: 'stretch'},
  shrinking: {flexShrink: 1, maxWidth: '100%'},
  bubble: {
    alignSelf: 'stretch',
    padding: theme.space(4),
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.actionTint,
  },
  roomy: {padding: theme.space(8)},
});
