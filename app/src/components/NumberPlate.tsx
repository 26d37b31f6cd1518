import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, type TextStyle, View} from 'react-native';
import {theme, type Color} from 'theme/theme';
import {Icon} from './Icon';
import {Text} from './Text';

interface FrameProps {
  /** Of the lettering; the rest is drawn in proportion. */
  size: number;
  edge?: Color;
}

export function plateLettering(size: number): TextStyle {
  return {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: size * 0.25,
    paddingVertical: size * 0.15,
    color: theme.colors.text,
    fontSize: size,
    fontWeight: '700',
    letterSpacing: size * 0.04,
    textAlign: 'center',
  };
}

export function PlateFrame({
  size,
  edge = 'text',
  children,
}: PropsWithChildren<FrameProps>): ReactElement {
  return (
    <View
      style={[
        styles.plate,
        {
          borderColor: theme.colors[edge],
          borderWidth: Math.max(2, Math.round(size / 16)),
          borderRadius: size / 5,
        },
      ]}>
      <View style={[styles.band, {width: size * 0.8}]}>
        <Icon name="car" size={size / 2} color="white" />
      </View>
      {children}
    </View>
  );
}

export function NumberPlate({
  plate,
  size,
}: {
  plate: string;
  size: number;
}): ReactElement {
  return (
    <PlateFrame size={size}>
      <Text
        variant="display"
        testID="ticket-plate"
        style={plateLettering(size)}>
        {plate}
      </Text>
    </PlateFrame>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    overflow: 'hidden',
    backgroundColor: theme.colors.white,
  },
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.brand,
  },
});
