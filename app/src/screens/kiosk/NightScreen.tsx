import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StatusBar, StyleSheet} from 'react-native';
import {theme} from 'theme/theme';

export function NightScreen({onWake}: {onWake: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Pressable
      testID="night-screen"
      role="button"
      aria-label={t('kiosk.wake')}
      onPress={onWake}
      style={styles.screen}>
      <StatusBar hidden />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: theme.colors.black},
});
