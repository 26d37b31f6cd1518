import type {Staff} from '@reception/core/api/staff';
import type {TFunction} from 'i18next';
import type {ChipProps} from 'components/Chip';

/** A person's status if they have set one, else whether they are in. */
export function presenceChip(
  {isIn, status, statusText}: Staff,
  t: TFunction,
): ChipProps {
  if (status === 'available') {
    return isIn
      ? {tone: 'success', label: t('common.in')}
      : {label: t('common.out')};
  }
  return {
    tone: status === 'holiday' ? 'warning' : 'brand',
    label: (status === 'custom' && statusText) || t(`common.status.${status}`),
  };
}
