import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface Props {
  onActivity: () => void;
  children: ReactNode;
}

export function ActivityWatcher({onActivity, children}: Props): ReactElement {
  // The on-screen keyboard sends no touches, but a field's changes bubble up.
  const listeners = {onTouchStart: onActivity, onChange: onActivity};
  return (
    <View {...listeners} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
