import {Mark} from 'components/Mark';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import noop from 'lodash/noop';
import {type ReactElement, useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {absoluteUrl} from 'services/server';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig} from 'store/kiosk/selectors';

const LOGO_HEIGHT = 56;
const WIDEST_LOGO = 3;

/** As wide as its picture, so that a square logo too starts at the ticket's edge. */
function Logo({uri, name}: {uri: string; name: string}): ReactElement {
  const [ratio, setRatio] = useState(WIDEST_LOGO);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setRatio(Math.min(width / height, WIDEST_LOGO)),
      noop,
    );
  }, [uri]);
  return (
    <Image
      aria-label={name}
      source={{uri}}
      resizeMode="contain"
      style={{height: LOGO_HEIGHT, width: LOGO_HEIGHT * ratio}}
    />
  );
}

/** The kiosk's brand and not the host's, which a repeat would give away. */
export function Issuer(): ReactElement {
  const {organisation, subCompanies} = useAppSelector(selectKioskConfig);
  const [brand] = subCompanies;
  const name = brand?.name ?? organisation.name;
  return brand?.logoUrl ? (
    <Logo uri={absoluteUrl(brand.logoUrl)} name={name} />
  ) : (
    <Stack row gap={2} style={styles.shrinking}>
      <Mark size={36} />
      <Text bold style={styles.shrinking}>
        {name}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({shrinking: {flexShrink: 1}});
