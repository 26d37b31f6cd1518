import type {Kiosk} from '@reception/core/api/kiosks';
import {SECOND_MS} from '@reception/core/time/durations';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useOfficeTime} from 'screens/staff/useOfficeTime';
import {serverAddress} from 'services/server';
import {pairAnew} from 'store/admin/requests';
import {selectOffice} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {useRequest} from 'store/requests';
import {theme} from 'theme/theme';
import type {Answer} from '../components/useAnswer';
import {usePolling} from '../components/usePolling';
import {useKioskState} from './useKioskState';

const POLL_EVERY_MS = 3 * SECOND_MS;

function PairingCode({
  code,
  until,
}: {
  code: string;
  until: string;
}): ReactElement {
  const {t} = useTranslation();
  const officeTime = useOfficeTime();
  const {publicUrl} = useAppSelector(selectOffice).overview;
  const address = publicUrl ?? serverAddress();
  return (
    <>
      <Stack center gap={1} style={styles.panel}>
        <Text
          selectable
          testID="kiosk-code"
          color="brandDeep"
          bold
          maxFontSizeMultiplier={1}
          size={44}
          style={styles.code}>
          {code}
        </Text>
        <Text variant="detail" color="brandDeep" center>
          {t('admin.kiosks.codeUntil', {time: officeTime(until)})}
        </Text>
      </Stack>
      <Text selectable>
        {t('admin.kiosks.inBrowser', {address: `${address}/app/pair`})}
      </Text>
      <Text selectable color="muted">
        {t('admin.kiosks.inApp', {address})}
      </Text>
    </>
  );
}

interface Props {
  kiosk: Kiosk;
  answer: Answer<Kiosk>;
}

/** A kiosk's state, kept fresh so that the code gives way to "Online" as the tablet pairs. */
export function PairingCard({kiosk, answer}: Props): ReactElement {
  const {t} = useTranslation();
  const {chip, accent} = useKioskState()(kiosk);
  const [send, sending] = useRequest(pairAnew, {snackbar: true});
  const [asking, setAsking] = useState(false);
  const {paired, pairingCode, pairingExpiresAt} = kiosk;
  usePolling(answer.reload, POLL_EVERY_MS);

  async function makeCode(): Promise<void> {
    const outcome = await send(kiosk.id);
    setAsking(false);
    if (outcome.ok) {
      answer.replace(outcome.value);
    }
  }

  return (
    <Card>
      <Stack row wrap gap={3}>
        <Text role="heading" aria-level={2} bold>
          {t('admin.kiosks.pairing')}
        </Text>
        <Chip testID="kiosk-state" {...chip} />
      </Stack>
      {accent ? <Text color="muted">{accent}</Text> : null}
      {pairingCode && pairingExpiresAt ? (
        <PairingCode code={pairingCode} until={pairingExpiresAt} />
      ) : (
        <Stack row>
          <Button
            kind="outline"
            icon="link-variant"
            label={t(paired ? 'admin.kiosks.pairAnew' : 'admin.kiosks.newCode')}
            busy={sending}
            onPress={() => (paired ? setAsking(true) : void makeCode())}
          />
        </Stack>
      )}
      <ConfirmSheet
        danger
        visible={asking}
        title={t('admin.kiosks.askPairAnew', {name: kiosk.name})}
        message={t('admin.kiosks.pairingAnew')}
        confirmLabel={t('admin.kiosks.pairAnew')}
        busy={sending}
        onCancel={() => setAsking(false)}
        onConfirm={() => void makeCode()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: theme.space(4),
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.brandTint,
  },
  code: {letterSpacing: theme.space(1.5)},
});
