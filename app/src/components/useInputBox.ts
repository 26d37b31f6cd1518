import type {StyleProp, ViewStyle} from 'react-native';
import {sheetFor} from 'theme/sheets';
import {theme, type Color} from 'theme/theme';
import {scaledStyles} from './scale';

interface State {
  focused?: boolean;
  invalid?: boolean;
}

/** The outlined box that every kind of input sits in. */
export function useInputBox({focused, invalid}: State): StyleProp<ViewStyle> {
  const calm = focused ? 'brand' : 'outline';
  const {edge, ring} = edged(invalid ? 'danger' : calm);
  return [useStyles().box, edge, focused && ring];
}

const edged = sheetFor((color: Color) => ({
  edge: {borderColor: theme.colors[color]},
  ring: {boxShadow: `0 0 0 1px ${theme.colors[color]}`},
}));

const useStyles = scaledStyles(({target, radius}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: target / 6,
    minHeight: target,
    paddingLeft: target / 4,
    borderWidth: 1,
    borderRadius: radius,
    backgroundColor: theme.colors.card,
  },
}));
