import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

/** A browser reads out only changes, so keep this mounted while there is nothing to say. */
export function Announcement({text}: {text: string | null}): ReactElement {
  return (
    <Text role="status" aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
