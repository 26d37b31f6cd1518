import type {StackScreenProps} from '@react-navigation/stack';
import {stateNow} from '@reception/core/parking/tickets';
import {fullName} from '@reception/core/text/names';
import {SECOND_MS} from '@reception/core/time/durations';
import {Button} from 'components/Button';
import {IconDisc} from 'components/IconDisc';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useIsWide} from 'components/useIsWide';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KioskFrame} from 'layouts/KioskFrame';
import {ticketLook} from 'screens/ticketLook';
import {useHost} from 'store/directory/hooks';
import {useAppSelector, useNow} from 'store/hooks';
import {selectCurrentVisit} from 'store/visit/selectors';
import {OfflineBanner} from '../components/OfflineBanner';
import type {KioskRoutes} from '../navigators/routes';
import {useGoHome} from '../useGoHome';
import {TicketCard} from './TicketCard';

export function TicketScreen({
  navigation,
  route,
}: StackScreenProps<KioskRoutes, 'Ticket'>): ReactElement {
  const {t} = useTranslation();
  const {ticket, hostId} = route.params;
  const goHome = useGoHome();
  const host = useHost(hostId);
  const hasNotified = useAppSelector(
    (state) => selectCurrentVisit(state)?.progress.hostId === hostId,
  );
  const now = useNow(10 * SECOND_MS);
  const state = stateNow(ticket, now);
  // On a phone the hints give way to the code, so that the whole ticket fits in one photograph.
  const hasRoom = useIsWide() || !ticket.checkUrl;
  const isValid = state === 'valid';
  const {icon, tone} = ticketLook(state, t);
  const keepIt = ticket.checkUrl ? 'keep' : 'keepWithoutCode';

  const tellHost = host &&
    !hasNotified && {
      hostId,
      icon: 'send' as const,
      label: t('parking.kiosk.tellHost', {name: fullName(host)}),
    };
  const offer = isValid
    ? tellHost
    : {
        hostId: null,
        icon: 'room-service-outline' as const,
        label: t('kiosk.contactReception'),
      };

  const notNotified = isValid && offer && (
    <Text variant="detail" color="muted" center>
      {t('parking.kiosk.notNotified')}
    </Text>
  );

  return (
    <KioskFrame
      header={{title: t('parking.ticket')}}
      banner={<OfflineBanner />}
      footer={
        <>
          {hasRoom && notNotified}
          <Stack gap={3} style={styles.buttons}>
            {offer && (
              <Button
                testID="ticket-contact"
                icon={offer.icon}
                label={offer.label}
                onPress={() =>
                  navigation.navigate('Confirm', {hostId: offer.hostId})
                }
                style={styles.offer}
              />
            )}
            <Button
              kind={offer ? 'outline' : 'main'}
              label={t('common.done')}
              onPress={goHome}
              style={styles.done}
            />
          </Stack>
        </>
      }>
      <Stack row role="alert">
        <IconDisc name={icon} tone={tone} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="title">
            {t(
              `parking.kiosk.outcome.${isValid && !ticket.repeat ? 'new' : state}`,
            )}
          </Text>
          {(hasRoom || !isValid) && (
            <Text color="muted">
              {t(`parking.kiosk.${isValid ? keepIt : 'askReception'}`)}
            </Text>
          )}
        </View>
      </Stack>
      <TicketCard ticket={ticket} state={state} now={now} />
      {!hasRoom && notNotified}
    </KioskFrame>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap'},
  offer: {flexGrow: 3, flexBasis: 320},
  done: {flexGrow: 1, flexBasis: 160},
});
