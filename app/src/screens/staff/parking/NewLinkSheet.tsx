import {
  type MadeAttendantLink,
  newAttendantLink,
} from '@reception/core/api/parking';
import {Button} from 'components/Button';
import {FormFailure} from 'components/form/FormFailure';
import {QrCode} from 'components/QrCode';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestForm} from 'screens/useRequestForm';
import {makeLink} from 'store/parking/attendantLinks';
import {HandOverButton} from '../HandOverButton';

function MadeLink({link}: Pick<MadeAttendantLink, 'link'>): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Text color="muted">{t('parking.links.shownOnce')}</Text>
      <Stack center gap={1}>
        <QrCode value={link} size={200} label={t('parking.links.qrCode')} />
        <Text selectable center variant="detail" testID="attendant-link">
          {link}
        </Text>
      </Stack>
      <HandOverButton link={link} />
    </>
  );
}

export function NewLinkSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {form, submit, pending, outcome} = useRequestForm(
    makeLink,
    newAttendantLink,
    {name: ''},
  );
  const made = outcome?.ok ? outcome.value : null;
  return (
    <Sheet
      visible
      title={
        made
          ? t('parking.links.ready', {name: made.name})
          : t('parking.links.make')
      }
      onClose={onClose}>
      {made ? (
        <MadeLink link={made.link} />
      ) : (
        <>
          <TextField
            {...form.field('name')}
            autoFocus
            label={t('parking.links.name')}
            onSubmitEditing={submit}
          />
          <FormFailure form={form} />
          <Button
            label={t('parking.links.make')}
            busy={pending}
            onPress={submit}
          />
        </>
      )}
    </Sheet>
  );
}
