import type {StackScreenProps} from '@react-navigation/stack';
import {usePageColumn} from 'components/usePageColumn';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KioskPage} from '../components/KioskPage';
import type {KioskRoutes} from '../navigators/routes';
import {HostPicker} from '../search/HostPicker';

export function ParkingHostScreen({
  navigation,
}: StackScreenProps<KioskRoutes, 'ParkingHost'>): ReactElement {
  const {t} = useTranslation();
  return (
    <KioskPage title={t('parking.kiosk.whoIsHost')} scroll={false}>
      <View style={[usePageColumn(), styles.fill]}>
        <HostPicker
          onPick={({id}) => navigation.popTo('Parking', {hostId: id})}
          onContactReception={() =>
            navigation.navigate('Confirm', {hostId: null})
          }
        />
      </View>
    </KioskPage>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
