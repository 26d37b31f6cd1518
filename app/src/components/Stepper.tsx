import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Field, type InputProps} from './Field';
import {IconButton} from './IconButton';
import {useScale} from './scale';
import {Text} from './Text';
import {useInputBox} from './useInputBox';

interface Props extends InputProps<number> {
  min: number;
  max: number;
}

export function Stepper({
  min,
  max,
  value = min,
  onChange,
  testID,
  ...words
}: Props): ReactElement {
  const {t} = useTranslation();
  const {target} = useScale();
  const box = useInputBox({invalid: Boolean(words.error)});
  return (
    <Field {...words}>
      <View role="group" aria-label={words.label} style={[box, styles.box]}>
        <IconButton
          icon="minus"
          color="brandDeep"
          label={t('common.fewer')}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text
          variant="title"
          center
          aria-live="polite"
          testID={testID}
          style={{minWidth: target}}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          color="brandDeep"
          label={t('common.more')}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {alignSelf: 'flex-start', paddingLeft: 0},
});
