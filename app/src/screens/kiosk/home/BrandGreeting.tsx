import {Mark} from 'components/Mark';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {absoluteUrl} from 'services/server';
import {theme} from 'theme/theme';

/** From this many characters a welcome text is a paragraph, not a headline. */
const LONG_TEXT = 60;

interface Props {
  name: string;
  logoUrl: string | null;
  /** Empty for the standard greeting. */
  welcome: string;
  small?: boolean;
}

export function BrandGreeting({
  name,
  logoUrl,
  welcome,
  small,
}: Props): ReactElement {
  const {t} = useTranslation();
  const text = welcome || t('kiosk.home.welcome', {name});
  const headline = small ? 'heading' : 'display';
  return (
    <Stack center>
      {logoUrl ? (
        // Logos are drawn for white paper.
        <View style={styles.plate}>
          <Image
            aria-label={name}
            source={{uri: absoluteUrl(logoUrl)}}
            resizeMode="contain"
            style={small ? styles.smallLogo : styles.logo}
          />
        </View>
      ) : (
        <Mark size={small ? 48 : 72} color="white" />
      )}
      <Text
        role="heading"
        center
        color="white"
        variant={text.length < LONG_TEXT ? headline : 'title'}>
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
