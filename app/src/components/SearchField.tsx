import {memo, type ReactElement} from 'react';
import {useLabels} from 'services/i18n';
import {IconButton} from './IconButton';
import {TextBox, type TextBoxProps} from './TextBox';

const MAX_QUERY_LENGTH = 100;

const ClearButton = memo(function Clear({
  onChange,
}: Pick<TextBoxProps, 'onChange'>): ReactElement {
  const label = useLabels();
  return (
    <IconButton
      icon="close"
      label={label('common.clear')}
      onPress={() => onChange('')}
    />
  );
});

export function SearchField(props: TextBoxProps): ReactElement {
  const {label, value, onChange} = props;
  return (
    <TextBox
      icon="magnify"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      trailing={value ? <ClearButton onChange={onChange} /> : null}
      {...props}
    />
  );
}
