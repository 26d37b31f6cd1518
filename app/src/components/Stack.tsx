import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {theme} from 'theme/theme';
import {useScale} from './scale';

interface Props extends ViewProps {
  /** In spacing units. */
  gap?: number;
  row?: boolean;
  wrap?: boolean;
  center?: boolean;
}

/** Children in a column or row, evenly spaced. */
export function Stack({
  gap,
  row,
  wrap,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const scale = useScale();
  const distance = gap === undefined ? scale.gap : theme.space(gap);
  return (
    <View
      {...rest}
      style={[
        {rowGap: distance, columnGap: distance},
        row && styles.row,
        wrap && styles.wrap,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  center: {alignItems: 'center', justifyContent: 'center'},
});
