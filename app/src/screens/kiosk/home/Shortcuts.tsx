import type {IconName} from 'components/Icon';
import {IconDisc} from 'components/IconDisc';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useIsWide} from 'components/useIsWide';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppSelector} from 'store/hooks';
import {selectWifiNetworks} from 'store/kiosk/selectors';
import {theme} from 'theme/theme';
import {useKioskNavigation} from '../navigators/routes';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Tile({icon, label, onPress}: TileProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isWide && styles.roomy]}>
      <IconDisc name={icon} size={isWide ? 64 : 44} />
      <Text bold center variant="detail">
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useKioskNavigation();
  const hasWifi = useAppSelector(selectWifiNetworks).length > 0;
  return (
    <Stack gap={useIsWide() ? 4 : 2} style={styles.tiles}>
      <Tile
        icon="room-service-outline"
        label={t('kiosk.contactReception')}
        onPress={() => navigate('Confirm', {hostId: null})}
      />
      <Tile
        icon="account-group-outline"
        label={t('kiosk.group.title')}
        onPress={() => navigate('Group')}
      />
      <Tile
        icon="car-outline"
        label={t('kiosk.home.parking')}
        onPress={() => navigate('Parking')}
      />
      {hasWifi && (
        <Tile
          icon="wifi"
          label={t('kiosk.wifi.title')}
          onPress={() => navigate('Wifi')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap'},
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    alignItems: 'center',
    gap: theme.space(1),
    padding: theme.space(2),
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.card,
  },
  roomy: {gap: theme.space(3), paddingVertical: theme.space(5)},
});
