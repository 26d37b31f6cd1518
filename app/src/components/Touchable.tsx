import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-busy'
  | 'accessibilityState'
  | 'accessibilityLanguage'
  | 'testID'
> {
  /** A browser's word for `accessibilityLanguage`. */
  lang?: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped: it shows the press and takes the keyboard's focus. */
export function Touchable({
  onPress,
  style,
  children,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      {...rest}
      onPress={() => onPress()}
      style={[styles.clipped, style]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({clipped: {overflow: 'hidden'}});
