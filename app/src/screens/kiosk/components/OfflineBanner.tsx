import {Banner} from 'components/Banner';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectOffline} from 'store/connection/selectors';
import {useAppSelector} from 'store/hooks';
import {selectHelpPhone} from 'store/kiosk/selectors';
import {theme} from 'theme/theme';
import {useIsFocused} from '@react-navigation/native';

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  const offline = useAppSelector(selectOffline);
  const phone = useAppSelector(selectHelpPhone);
  // Screens further down the stack stay mounted, and would each raise the alert.
  const isFocused = useIsFocused();
  return offline && isFocused ? (
    <View style={styles.strip}>
      <Banner
        testID="offline-banner"
        icon="cloud-off-outline"
        message={
          phone ? t('kiosk.offlineWithPhone', {phone}) : t('kiosk.offline')
        }
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {backgroundColor: theme.colors.warningTint},
});
