import {memo, type ReactElement} from 'react';
import {fills} from 'theme/sheets';
import {theme, TONES, type Tone} from 'theme/theme';
import {Icon, type IconName} from './Icon';
import {PlainView} from './plain';
import {scaledStyles, useScale} from './scale';
import {Text} from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export const Chip = memo(function Pill({
  label,
  tone = 'neutral',
  icon,
  testID,
}: ChipProps): ReactElement {
  const {font} = useScale();
  const styles = useStyles();
  const {ink, tint} = TONES[tone];
  return (
    <PlainView testID={testID} style={[styles.chip, fills[tint]]}>
      {icon && <Icon name={icon} size={font.detail + 2} color={ink} />}
      <Text plain variant="detail" color={ink} style={styles.label}>
        {label}
      </Text>
    </PlainView>
  );
});

const useStyles = scaledStyles(({font}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space(1),
    maxWidth: '100%',
    paddingHorizontal: theme.space(2.5),
    paddingVertical: theme.space(0.75),
    borderRadius: font.detail,
  },
  label: {flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums']},
}));
