import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';
import {theme, type Color} from 'theme/theme';
import {useScale} from './scale';

/** Write a name as one string literal: the web build ships the icons that it finds in the source. */
export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

export const Icon = memo(function Glyph({
  name,
  size,
  color = 'muted',
}: Props): ReactElement {
  const scale = useScale();
  const side = size ?? scale.icon;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={side}
      color={theme.colors[color]}
      style={{width: side, height: side, lineHeight: side}}
    />
  );
});
