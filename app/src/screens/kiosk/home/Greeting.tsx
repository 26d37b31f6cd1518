import {pickText} from '@reception/core/text/languages';
import {Mark} from 'components/Mark';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useIsWide} from 'components/useIsWide';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {absoluteUrl} from 'services/server';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig, selectVisitorLanguage} from 'store/kiosk/selectors';
import {theme} from 'theme/theme';

/** From this many characters a welcome text is a paragraph, not a headline. */
const LONG_TEXT = 60;

export function Greeting(): ReactElement {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const {organisation, subCompanies} = useAppSelector(selectKioskConfig);
  const language = useAppSelector(selectVisitorLanguage);
  const [brand] = subCompanies;
  const name = brand?.name ?? organisation.name;
  const text =
    pickText(brand?.welcomeText ?? {}, language, organisation.defaultLanguage) ||
    t('kiosk.home.welcome', {name});
  return (
    <Stack center>
      {brand?.logoUrl ? (
        // Logos are drawn for white paper.
        <View style={styles.plate}>
          <Image
            aria-label={name}
            source={{uri: absoluteUrl(brand.logoUrl)}}
            resizeMode="contain"
            style={isWide ? styles.logo : styles.smallLogo}
          />
        </View>
      ) : (
        <Mark size={isWide ? 72 : 48} color="white" />
      )}
      <Text
        role="heading"
        center
        color="white"
        variant={text.length < LONG_TEXT ? 'display' : 'title'}>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plate: {
    padding: theme.space(3),
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.white,
  },
  logo: {width: 240, height: 80},
  smallLogo: {width: 150, height: 50},
});
