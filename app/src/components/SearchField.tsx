import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextBox, type TextBoxProps} from './TextBox';

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: TextBoxProps): ReactElement {
  const {t} = useTranslation();
  const {label, value, onChange} = props;
  return (
    <TextBox
      icon="magnify"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        value ? (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
