import type {Delivery} from '@reception/core/api/deliveries';
import groupBy from 'lodash/groupBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {theme} from 'theme/theme';
import {ChannelMark} from './ChannelMark';

/** Who was notified, and what became of each notice. */
export function DeliveryCard({
  deliveries,
}: {
  deliveries: Delivery[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('staff.delivery.title')}>
      {deliveries.length === 0 && (
        <Text color="muted">{t('staff.delivery.none')}</Text>
      )}
      {Object.entries(groupBy(deliveries, 'staffId')).map(
        ([staffId, theirs]) => (
          <Stack key={staffId} gap={1}>
            <Text>
              {theirs[0]?.recipientName ?? t('common.formerEmployee')}
            </Text>
            {theirs.map(({id, channel, state, reason}) => (
              <Stack key={id} row wrap gap={0} style={styles.line}>
                <ChannelMark channel={channel} state={state} />
                {reason && (
                  <Text variant="detail" color="muted">
                    ({t(`common.failureReason.${reason}`)})
                  </Text>
                )}
              </Stack>
            ))}
          </Stack>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({line: {columnGap: theme.space(1)}});
