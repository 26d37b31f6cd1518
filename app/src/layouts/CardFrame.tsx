import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from 'components/Card';
import {Mark} from 'components/Mark';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {theme} from 'theme/theme';
import {Page} from './Page';

interface Props {
  title: string;
  children: ReactNode;
  /** Under the card. */
  footer?: ReactNode;
}

/** The logo over a centred card, for every screen before sign-in or pairing. */
export function CardFrame({title, children, footer}: Props): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.ground, {paddingTop: top}]}>
      <StatusBar barStyle="dark-content" />
      <Page>
        <Stack gap={6} style={styles.column}>
          <Stack row center gap={3}>
            <Mark size={40} />
            <Text variant="heading">{t('common.appName')}</Text>
          </Stack>
          <Card flush>
            <Text
              role="heading"
              variant="title"
              color="white"
              style={styles.band}>
              {title}
            </Text>
            <Stack style={styles.content}>{children}</Stack>
          </Card>
          {footer}
        </Stack>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {flex: 1, backgroundColor: theme.colors.ground},
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingVertical: theme.space(6),
  },
  band: {
    backgroundColor: theme.colors.brand,
    paddingHorizontal: theme.space(5),
    paddingVertical: theme.space(4),
  },
  content: {padding: theme.space(5)},
});
