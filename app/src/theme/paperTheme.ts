import {MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {theme} from './theme';

const {colors} = theme;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: theme.radius.small,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    onPrimary: colors.white,
    background: colors.ground,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.danger,
    inverseSurface: colors.text,
    inverseOnSurface: colors.white,
  },
};
