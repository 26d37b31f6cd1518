import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme, type Color} from 'theme/theme';

type Props = PropsWithChildren<{size: number; color: Color}>;

/** The decorative circle behind an icon or initials. */
export function Disc({size, color, children}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: theme.colors[color]},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    overflow: 'hidden',
  },
});
