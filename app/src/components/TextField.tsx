import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, type FieldWords} from './Field';
import {IconButton} from './IconButton';
import {TextBox, type TextBoxProps} from './TextBox';

export interface TextFieldProps extends TextBoxProps, FieldWords {
  /** A password, with a button that shows it. */
  secret?: boolean;
}

export function TextField({
  hint,
  error,
  secret,
  ...rest
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const secrecy: Partial<TextBoxProps> = {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <Field label={rest.label} hint={hint} error={error}>
      <TextBox {...(secret && secrecy)} {...rest} invalid={Boolean(error)} />
    </Field>
  );
}
