import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {theme} from 'theme/theme';
import {useScale} from './scale';
import {Text} from './Text';

interface Props extends ViewProps {
  title?: string;
  /** For rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({
  title,
  flush,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const {padding, gap} = useScale();
  return (
    <View {...rest} style={[styles.card, !flush && {padding, gap}, style]}>
      {title ? (
        <Text role="heading" aria-level={2} bold style={flush && {padding}}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.line,
    borderWidth: 1,
    borderRadius: theme.radius.large,
    overflow: 'hidden',
  },
});
