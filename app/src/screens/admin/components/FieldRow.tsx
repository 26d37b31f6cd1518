import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Stack} from 'components/Stack';

/** Fields side by side where there is room, and under each other where there is not. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return (
    <Stack row wrap style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={styles.field}>{child}</View> : null,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
});
