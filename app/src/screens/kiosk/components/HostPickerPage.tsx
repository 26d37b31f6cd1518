import {usePageColumn} from 'components/usePageColumn';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HostPicker} from '../search/HostPicker';
import {KioskPage} from './KioskPage';

type Props = ComponentProps<typeof HostPicker> & {title: string};

function Column(picker: ComponentProps<typeof HostPicker>): ReactElement {
  return (
    <View style={[usePageColumn(), styles.fill]}>
      <HostPicker {...picker} />
    </View>
  );
}

export function HostPickerPage({title, ...picker}: Props): ReactElement {
  return (
    <KioskPage title={title} scroll={false}>
      <Column {...picker} />
    </KioskPage>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
