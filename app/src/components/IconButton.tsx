import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {theme, type Color} from 'theme/theme';
import {Icon, type IconName} from './Icon';
import {useScale} from './scale';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Color;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({icon, label, color, ...rest}: Props): ReactElement {
  const {target} = useScale();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
        {width: target, height: target},
        rest.disabled && styles.disabled,
      ]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
  },
  disabled: {opacity: 0.35},
});
