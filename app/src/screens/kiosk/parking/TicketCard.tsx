import type {Ticket} from '@reception/core/api/parking';
import {writtenTime} from '@reception/core/time/writtenTime';
import type {TicketState} from '@reception/core/parking/tickets';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {NumberPlate} from 'components/NumberPlate';
import {QrCode} from 'components/QrCode';
import {useScale} from 'components/scale';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useIsWide} from 'components/useIsWide';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ticketLook} from 'screens/ticketLook';
import {useLanguage} from 'services/i18n';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig} from 'store/kiosk/selectors';
import {theme} from 'theme/theme';
import {Issuer} from './Issuer';

interface Props {
  ticket: Ticket;
  state: TicketState;
  now: number;
}

/** All that a photograph needs to hold, in black on white. It names no person. */
export function TicketCard({ticket, state, now}: Props): ReactElement {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const {padding, gap} = useScale();
  const {timezone} = useAppSelector(selectKioskConfig).organisation;
  const reader = {language: useLanguage(), timezone, now};
  const until = writtenTime(ticket.validUntil, reader);
  return (
    <Card flush testID="ticket" style={isLandscape && styles.sideBySide}>
      <View
        style={[
          isLandscape && styles.fill,
          {padding, gap: isWide ? gap : gap / 2},
        ]}>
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
            time: writtenTime(ticket.issuedAt, reader).full,
          })}
        </Text>
      </View>
      {ticket.checkUrl && (
        <View style={[styles.stub, isLandscape ? styles.beside : styles.below]}>
          <QrCode
            testID="ticket-code"
            value={ticket.checkUrl}
            size={isWide ? 240 : 180}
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
  apart: {justifyContent: 'space-between'},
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
