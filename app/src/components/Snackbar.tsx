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
  /** The width of what lies beside the page. */
  inset: number;
  onDismiss: () => void;
}

export function Snackbar({
  message,
  tone,
  inset,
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
      wrapperStyle={[styles.wrapper, {left: inset}]}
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
    bottom: theme.space(24),
    right: 0,
    width: 'auto',
    alignItems: 'center',
    paddingHorizontal: theme.space(3),
  },
  bar: {width: '100%', maxWidth: 480},
  failed: {backgroundColor: theme.colors.danger},
  message: {flex: 1},
});
