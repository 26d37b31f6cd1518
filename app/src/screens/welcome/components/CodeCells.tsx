import {PAIRING_CODE_LENGTH} from '@reception/core/api/kiosks';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {theme} from 'theme/theme';

interface Props {
  label: string;
  value: string;
  onChange: (typed: string) => void;
}

export function CodeCells({label, value, onChange}: Props): ReactElement {
  return (
    <CodeField
      autoFocus
      testID="pairing-code"
      aria-label={label}
      cellCount={PAIRING_CODE_LENGTH}
      // A pasted code may have spaces or a hyphen, which must not push its end out.
      maxLength={undefined}
      value={value}
      onChangeText={onChange}
      keyboardType="default"
      autoCapitalize="characters"
      autoComplete="off"
      textInputStyle={styles.input}
      rootStyle={styles.cells}
      renderCell={({index, symbol, isFocused}) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isFocused && styles.focused]}>
          <Text variant="display">{symbol}</Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // It lies over the cells, which show its text.
  input: {color: theme.colors.clear},
  cells: {gap: theme.space(2)},
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.large,
  },
  focused: {
    borderWidth: 2,
    borderColor: theme.colors.brand,
    backgroundColor: theme.colors.brandTint,
  },
});
