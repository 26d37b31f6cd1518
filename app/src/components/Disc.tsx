import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {fills, sheetFor} from 'theme/sheets';
import {theme, type Color} from 'theme/theme';

type Props = PropsWithChildren<{size: number; color: Color}>;

/** The decorative circle behind an icon or initials. */
export function Disc({size, color, children}: Props): ReactElement {
  return (
    <View aria-hidden style={[sized(size).disc, fills[color]]}>
      {children}
    </View>
  );
}

const sized = sheetFor((size: number) => ({
  disc: {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
  },
}));
