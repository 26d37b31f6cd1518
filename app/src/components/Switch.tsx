import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from 'theme/theme';
import {Disc} from './Disc';
import {Field, type InputProps} from './Field';
import {Icon} from './Icon';
import {useScale} from './scale';
import {Text} from './Text';
import {Touchable} from './Touchable';

const KNOB_SIZE = 24;

/** The whole row is the switch, so that its label can be tapped too. */
export function Switch({
  label,
  hint,
  error,
  value = false,
  onChange,
  testID,
}: InputProps<boolean>): ReactElement {
  const {target, radius} = useScale();
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        testID={testID}
        onPress={() => onChange(!value)}
        style={[styles.row, {minHeight: target, borderRadius: radius}]}>
        <View style={styles.words}>
          <Text bold>{label}</Text>
          {hint ? (
            <Text variant="detail" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        <View style={[styles.track, value && styles.on]}>
          <Disc size={KNOB_SIZE} color="white">
            {value && <Icon name="check" size={16} color="action" />}
          </Disc>
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: theme.space(4)},
  words: {flex: 1},
  track: {
    width: 52,
    padding: theme.space(1),
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: theme.colors.action},
});
