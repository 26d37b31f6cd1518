import {SearchField} from 'components/SearchField';
import type {TextBoxProps} from 'components/TextBox';
import {type ReactElement, useCallback} from 'react';
import {useLabels} from 'services/i18n';
import {useQuery} from './HostSearch';

interface Props extends Pick<TextBoxProps, 'autoFocus' | 'style'> {
  /** A tap or a key, and not focus: the Tab key must be able to pass the field. */
  onUse?: () => void;
}

export function HostSearchField({onUse, ...rest}: Props): ReactElement {
  const label = useLabels();
  const [query, setQuery] = useQuery();
  const type = useCallback(
    (typed: string) => {
      onUse?.();
      setQuery(typed);
    },
    [onUse, setQuery],
  );
  const onTap = {onPress: onUse, onClick: onUse};
  return (
    <SearchField
      {...rest}
      {...onTap}
      testID="staff-search"
      label={label('search.label')}
      placeholder={label('search.placeholder')}
      value={query}
      onChange={type}
      onSubmitEditing={onUse}
    />
  );
}
