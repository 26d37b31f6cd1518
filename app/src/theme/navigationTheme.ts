import {DefaultTheme, type Theme} from '@react-navigation/native';
import {theme} from './theme';

const {colors} = theme;

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand,
    background: colors.ground,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
};
