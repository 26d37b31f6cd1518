import {Mark} from 'components/Mark';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from 'theme/theme';
import {Logo} from '../components/Logo';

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
    <Stack center style={styles.greeting}>
      {logoUrl ? (
        // Logos are drawn for white paper.
        <View style={styles.plate}>
          <Logo url={logoUrl} name={name} height={small ? 56 : 88} />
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
  greeting: {maxWidth: '100%'},
  plate: {
    padding: theme.space(3),
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.white,
  },
});
