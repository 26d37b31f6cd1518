import noop from 'lodash/noop';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';

type QueryState = [query: string, setQuery: (query: string) => void];

const Query = createContext<QueryState>(['', noop]);

/** Keeps what is typed, so that a key redraws the field and the results, and not the page around them. */
export function HostSearch({
  isOpen = true,
  children,
}: PropsWithChildren<{isOpen?: boolean}>): ReactElement {
  const [query, setQuery] = useState('');
  if (query && !isOpen) {
    setQuery('');
  }
  return <Query value={[query, setQuery]}>{children}</Query>;
}

export const useQuery = (): QueryState => useContext(Query);
