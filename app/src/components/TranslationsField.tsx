import {
  LANGUAGE_NAMES,
  type Language,
  type Translations,
} from '@reception/core/text/languages';
import type {ReactElement} from 'react';
import {Field, type InputProps} from './Field';
import {Stack} from './Stack';
import {Text} from './Text';
import {TextBox} from './TextBox';
import {theme} from 'theme/theme';
import {StyleSheet} from 'react-native';

interface Props extends InputProps<Translations> {
  languages: readonly Language[];
  maxLength: number;
}

/** One text in each of several languages. Texts in other languages are kept as they are. */
export function TranslationsField({
  languages,
  maxLength,
  value = {},
  onChange,
  testID,
  ...words
}: Props): ReactElement {
  return (
    <Field {...words}>
      <Stack gap={2} role="group" aria-label={words.label} testID={testID}>
        {languages.map((language) => (
          <TextBox
            key={language}
            label={LANGUAGE_NAMES[language]}
            value={value[language]}
            maxLength={maxLength}
            invalid={Boolean(words.error)}
            onChange={(text) => onChange({...value, [language]: text})}
            trailing={
              <Text
                aria-hidden
                variant="detail"
                color="muted"
                style={styles.language}>
                {LANGUAGE_NAMES[language]}
              </Text>
            }
          />
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({language: {paddingRight: theme.space(3)}});
