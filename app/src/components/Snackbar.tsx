import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar as PaperSnackbar} from 'react-native-paper';
import {theme, type Tone} from 'theme/theme';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

const MESSAGE_MS = 4000;
const FAILURE_MS = 8000;

interface Props {
  message: string | null;
  tone?: Tone;
  onDismiss: () => void;
}

export function Snackbar({
  message,
  tone,
  onDismiss,
}: Props): ReactElement | null {
  const failed = tone === 'danger';
  return message ? (
    <PaperSnackbar
      // A new message gets its full time on screen.
      key={message}
      visible
      role="alert"
      pointerEvents="none"
      duration={failed ? FAILURE_MS : MESSAGE_MS}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={[styles.bar, failed && styles.failed]}>
      <Stack row gap={3}>
        <Icon name={failed ? 'alert-circle-outline' : 'check'} color="white" />
        <Text color="white" style={styles.message}>
          {message}
        </Text>
      </Stack>
    </PaperSnackbar>
  ) : null;
}

const styles = StyleSheet.create({
  // Clear of the main button at a page's foot.
  wrapper: {
    bottom: theme.space(20),
    alignItems: 'center',
    paddingHorizontal: theme.space(3),
  },
  bar: {width: '100%', maxWidth: 480},
  failed: {backgroundColor: theme.colors.danger},
  message: {flex: 1},
});
