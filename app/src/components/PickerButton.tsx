import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {theme} from 'theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useInputBox} from './useInputBox';

interface Props {
  label: string;
  /** What is chosen now, if anything. */
  text: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
  testID?: string;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  text,
  icon,
  invalid,
  ...rest
}: Props): ReactElement {
  const {t} = useTranslation();
  const shown = text || t('common.choose');
  return (
    <Touchable
      {...rest}
      aria-label={`${label}: ${shown}`}
      style={[useInputBox({invalid}), styles.button]}>
      <Text color={text ? 'text' : 'muted'} style={styles.text}>
        {shown}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {paddingRight: theme.space(3), paddingVertical: theme.space(2)},
  text: {flex: 1},
});
