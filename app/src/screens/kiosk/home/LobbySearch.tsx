// What is typed is kept here, so that a key redraws the field and the results, and not the page around them.
import type {TextBoxProps} from 'components/TextBox';
import noop from 'lodash/noop';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';
import {HostList, type HostListProps} from '../search/HostList';
import {HostSearchField} from '../search/HostSearchField';

const Query = createContext<[string, (query: string) => void]>(['', noop]);

export function LobbySearch({
  isOpen,
  children,
}: PropsWithChildren<{isOpen: boolean}>): ReactElement {
  const [query, setQuery] = useState('');
  if (query && !isOpen) {
    setQuery('');
  }
  return <Query value={[query, setQuery]}>{children}</Query>;
}

export function LobbyField({
  onOpen,
  style,
}: Pick<TextBoxProps, 'style'> & {onOpen: () => void}): ReactElement {
  const [query, setQuery] = useContext(Query);
  // A tap, not focus, opens the list: the Tab key must be able to pass the field.
  const openOnTap = {onPress: onOpen, onClick: onOpen};
  return (
    <HostSearchField
      {...openOnTap}
      value={query}
      onChange={(typed) => {
        onOpen();
        setQuery(typed);
      }}
      onSubmitEditing={onOpen}
      style={style}
    />
  );
}

export function LobbyResults(list: Omit<HostListProps, 'query'>): ReactElement {
  const [query] = useContext(Query);
  return <HostList query={query} {...list} />;
}
