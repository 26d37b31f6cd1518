import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'components/ConfirmSheet';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onStay: () => void;
}

export function DiscardSheet({
  visible,
  onDiscard,
  onStay,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      danger
      visible={visible}
      title={t('common.unsaved.title')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.stay')}
      onConfirm={onDiscard}
      onCancel={onStay}
    />
  );
}
