import type {ViewStyle} from 'react-native';
import {theme} from 'theme/theme';
import {useScale} from './scale';

interface State {
  focused?: boolean;
  invalid?: boolean;
}

/** The outlined box that every kind of input sits in. */
export function useInputBox({focused, invalid}: State): ViewStyle {
  const {target, radius} = useScale();
  const calm = focused ? 'brand' : 'outline';
  const edge = theme.colors[invalid ? 'danger' : calm];
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: target / 6,
    minHeight: target,
    paddingLeft: target / 4,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: edge,
    backgroundColor: theme.colors.card,
    boxShadow: focused ? `0 0 0 1px ${edge}` : undefined,
  };
}
