import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from 'theme/theme';

export function PresenceDot(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      testID="staff-in"
      accessible
      role="img"
      aria-label={t('common.in')}
      style={styles.dot}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: theme.space(3.5),
    height: theme.space(3.5),
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.action,
  },
});
