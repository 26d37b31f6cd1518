import type {StackScreenProps} from '@react-navigation/stack';
import {usePageColumn} from 'components/usePageColumn';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KioskPage} from '../components/KioskPage';
import type {KioskRoutes} from '../navigators/routes';
import {HostPicker} from '../search/HostPicker';

export function GroupHostScreen({
  navigation,
  route,
}: StackScreenProps<KioskRoutes, 'GroupHost'>): ReactElement {
  const {t} = useTranslation();
  const column = usePageColumn();
  const contact = (hostId: string | null) =>
    navigation.navigate('Confirm', {hostId, group: route.params.group});
  return (
    <KioskPage title={t('kiosk.home.question')} scroll={false}>
      <View style={[column, styles.fill]}>
        <HostPicker
          onPick={({id}) => contact(id)}
          onContactReception={() => contact(null)}
        />
      </View>
    </KioskPage>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
