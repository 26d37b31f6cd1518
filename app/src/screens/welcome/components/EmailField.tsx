import {TextField, type TextFieldProps} from 'components/TextField';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('welcome.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
