import {Stack} from 'components/Stack';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {HostList, type HostListProps} from 'screens/kiosk/search/HostList';
import {HostSearchField} from 'screens/kiosk/search/HostSearchField';

interface Props extends Omit<HostListProps, 'query'> {
  autoFocus?: boolean;
}

/** The search field over its results. It fills its parent, which must not scroll. */
export function HostPicker({autoFocus = true, ...list}: Props): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Stack style={styles.picker}>
      <HostSearchField
        value={query}
        onChange={setQuery}
        autoFocus={autoFocus}
      />
      <HostList query={query} {...list} />
    </Stack>
  );
}

const styles = StyleSheet.create({picker: {flex: 1}});
