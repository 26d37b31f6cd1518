import {TextField, type TextFieldProps} from 'components/TextField';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function NewPasswordField(
  props: Omit<TextFieldProps, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      secret
      label={t('welcome.password')}
      hint={t('welcome.passwordHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}
