import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {TextVariant} from 'theme/scales';
import {theme, type Color} from 'theme/theme';
import {useScale} from './scale';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
  bold?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const isRunningText = variant === 'body' || variant === 'detail';
  const scale = useScale();
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? scale.font[variant];
  return (
    <NativeText
      {...rest}
      style={[
        {
          color: theme.colors[color],
          fontSize,
          lineHeight: Math.round(fontSize * (isRunningText ? 1.4 : 1.2)),
        },
        styles.wrapping,
        (bold ?? !isRunningText) && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without the minimum, a browser lets one long word push out of a row.
  wrapping: {minWidth: 0, maxWidth: '100%'},
  bold: {fontWeight: '700'},
  center: {textAlign: 'center'},
});
