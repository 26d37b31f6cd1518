import type {Ticket} from '@reception/core/api/parking';
import {ticketTime} from '@reception/core/parking/ticketTime';
import type {TicketState} from '@reception/core/parking/tickets';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Mark} from 'components/Mark';
import {NumberPlate} from 'components/NumberPlate';
import {QrCode} from 'components/QrCode';
import {useScale} from 'components/scale';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useIsWide} from 'components/useIsWide';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {ticketLook} from 'screens/ticketLook';
import {useLanguage} from 'services/i18n';
import {absoluteUrl} from 'services/server';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig} from 'store/kiosk/selectors';
import {theme} from 'theme/theme';

interface Props {
  ticket: Ticket;
  state: TicketState;
  now: number;
}

/** The kiosk's brand and not the host's, which a repeat would give away. */
function Issuer(): ReactElement {
  const {organisation, subCompanies} = useAppSelector(selectKioskConfig);
  const [brand] = subCompanies;
  const name = brand?.name ?? organisation.name;
  return brand?.logoUrl ? (
    <Image
      aria-label={name}
      source={{uri: absoluteUrl(brand.logoUrl)}}
      resizeMode="contain"
      style={styles.logo}
    />
  ) : (
    <Stack row gap={2} style={styles.shrinking}>
      <Mark size={36} />
      <Text bold style={styles.shrinking}>
        {name}
      </Text>
    </Stack>
  );
}

/** All that a photograph needs to hold, in black on white. It names no person. */
export function TicketCard({ticket, state, now}: Props): ReactElement {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const {padding, gap} = useScale();
  const {timezone} = useAppSelector(selectKioskConfig).organisation;
  const reader = {language: useLanguage(), timezone, now};
  const until = ticketTime(ticket.validUntil, reader);
  return (
    <Card flush testID="ticket" style={isWide && styles.sideBySide}>
      <View
        style={[isWide && styles.fill, {padding, gap: isWide ? gap : gap / 2}]}>
        <Stack row gap={3} style={styles.apart}>
          <Issuer />
          <Chip {...ticketLook(state, t)} testID="ticket-state" />
        </Stack>
        <NumberPlate plate={ticket.plate} size={isWide ? 52 : 32} />
        <View style={[styles.facts, {gap}]}>
          <View>
            <Text variant="detail" color="muted">
              {t('parking.number')}
            </Text>
            <Text
              variant="display"
              testID="ticket-number"
              style={styles.figures}>
              {ticket.number}
            </Text>
          </View>
          {state === 'void' ? (
            <Text variant="display" color="danger" style={styles.last}>
              {t('parking.state.void')}
            </Text>
          ) : (
            <View testID="ticket-until">
              <Text variant="detail" color="muted">
                {t(state === 'valid' ? 'parking.validUntil' : 'parking.ranOut')}
              </Text>
              <Text variant="display" style={styles.figures}>
                {until.time}
              </Text>
              {!until.isToday && <Text bold>{until.date}</Text>}
            </View>
          )}
        </View>
        <Text variant="detail" color="muted">
          {t('parking.issuedAt', {
            time: ticketTime(ticket.issuedAt, reader).full,
          })}
        </Text>
      </View>
      {ticket.checkUrl && (
        <View style={[styles.stub, isWide ? styles.beside : styles.below]}>
          <QrCode
            testID="ticket-code"
            value={ticket.checkUrl}
            size={isWide ? 220 : 180}
            label={t('parking.kiosk.qrCode')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row'},
  fill: {flex: 1},
  last: {alignSelf: 'flex-end'},
  shrinking: {flexShrink: 1},
  apart: {justifyContent: 'space-between'},
  logo: {width: 168, height: 56},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  figures: {fontVariant: ['tabular-nums']},
  stub: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: theme.colors.outline,
    borderStyle: 'dashed',
  },
  beside: {borderLeftWidth: 2, padding: theme.space(3)},
  below: {borderTopWidth: 2},
});
