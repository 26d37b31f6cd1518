import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme, TONES, type Tone} from 'theme/theme';
import {Icon, type IconName} from './Icon';
import {useScale} from './scale';
import {Text} from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  testID,
}: ChipProps): ReactElement {
  const {font} = useScale();
  const {ink, tint} = TONES[tone];
  return (
    <View
      testID={testID}
      style={[
        styles.chip,
        {backgroundColor: theme.colors[tint], borderRadius: font.detail},
      ]}>
      {icon && <Icon name={icon} size={font.detail + 2} color={ink} />}
      <Text variant="detail" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space(1),
    maxWidth: '100%',
    paddingHorizontal: theme.space(2.5),
    paddingVertical: theme.space(0.75),
  },
  label: {flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums']},
});
