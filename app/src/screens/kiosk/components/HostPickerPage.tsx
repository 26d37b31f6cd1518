import {Stack} from 'components/Stack';
import {usePageColumn} from 'components/usePageColumn';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {HostList, type HostListProps} from '../search/HostList';
import {HostSearchField} from '../search/HostSearchField';
import {KioskPage} from './KioskPage';

type PickerProps = Omit<HostListProps, 'query'>;

function Picker(list: PickerProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Stack style={[usePageColumn(), styles.fill]}>
      <HostSearchField autoFocus value={query} onChange={setQuery} />
      <HostList query={query} {...list} />
    </Stack>
  );
}

/** The search field over its results, as a screen of its own. */
export function HostPickerPage({
  title,
  ...picker
}: PickerProps & {title: string}): ReactElement {
  return (
    <KioskPage title={title} scroll={false}>
      <Picker {...picker} />
    </KioskPage>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
