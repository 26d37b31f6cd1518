import type {Delivery} from '@reception/core/api/deliveries';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {Color} from 'theme/theme';

const MARKS: Record<Delivery['state'], {icon: IconName; color: Color}> = {
  queued: {icon: 'progress-clock', color: 'muted'},
  sent: {icon: 'check-circle', color: 'action'},
  failed: {icon: 'close-circle', color: 'danger'},
};

/** One channel's outcome, such as "SMS: sent". */
export function ChannelMark({
  channel,
  state,
}: Pick<Delivery, 'channel' | 'state'>): ReactElement {
  const {t} = useTranslation();
  const {icon, color} = MARKS[state];
  return (
    <Stack row gap={1}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="detail" color="muted">
        {t(`staff.delivery.${state}`, {
          channel: t(`common.channel.${channel}`),
        })}
      </Text>
    </Stack>
  );
}
