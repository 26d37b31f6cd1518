import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ClockInput} from './ClockInput';
import {Field, type InputProps} from 'components/Field';
import {IconButton} from 'components/IconButton';
import {Stack} from 'components/Stack';
import type {ClockInputProps} from './wallClock';

type Props = InputProps<string | null> &
  Pick<ClockInputProps, 'mode' | 'start'>;

/** A date or time that may be left out. */
export function ClockField({
  hint,
  error,
  value = null,
  ...input
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Stack row gap={1}>
        <View style={styles.input}>
          <ClockInput {...input} value={value} invalid={Boolean(error)} />
        </View>
        {value ? (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => input.onChange(null)}
          />
        ) : null}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({input: {flex: 1}});
