import type {StaffTicket} from '@reception/core/api/parking';
import {type Reader, writtenTime} from '@reception/core/time/writtenTime';
import {extendedUntil} from '@reception/core/parking/tickets';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Choice} from 'components/Choice';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiErrorCode} from 'services/apiError';
import {extendTicket} from 'store/parking/desk';
import {useRequest} from 'store/requests';

const HOURS = [1, 2, 4, 8, 24, 48];

interface Props {
  ticket: StaffTicket;
  reader: Reader;
  onExtended: () => void;
  onClose: () => void;
}

export function ExtendSheet({
  ticket,
  reader,
  onExtended,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [hours, setHours] = useState(2);
  const [failure, setFailure] = useState<ApiErrorCode>();
  const [extend, extending] = useRequest(extendTicket);
  const until = extendedUntil(Date.parse(ticket.validUntil), hours, reader.now);

  async function confirm() {
    const outcome = await extend({id: ticket.id, hours});
    if (outcome.ok) {
      onExtended();
    } else {
      setFailure(outcome.error.code);
    }
  }

  return (
    <Sheet
      visible
      title={t('parking.desk.extendTitle', {plate: ticket.plate})}
      onClose={onClose}>
      <Choice
        label={t('parking.desk.hours')}
        options={HOURS.map((value) => ({value, label: String(value)}))}
        value={hours}
        onChange={setHours}
      />
      <Text aria-live="polite">
        {t('parking.desk.willBeValid', {
          time: writtenTime(until, reader).brief,
        })}
      </Text>
      {failure && <Banner tone="danger" message={t(`errors.${failure}`)} />}
      <Button
        testID="confirm-extension"
        label={t('parking.desk.extend')}
        busy={extending}
        onPress={confirm}
      />
    </Sheet>
  );
}
