import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      {message ? <Text color="muted">{message}</Text> : null}
      <Stack gap={2}>
        <Button
          kind={danger ? 'danger' : 'main'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
        <Button
          kind="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
        />
      </Stack>
    </Sheet>
  );
}
