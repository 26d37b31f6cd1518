import type {DirectoryEntry} from '@reception/core/api/directory';
import type {Status} from '@reception/core/api/staff';
import {writtenTime} from '@reception/core/time/writtenTime';
import type {ChipProps} from 'components/Chip';
import {serverNow} from 'services/clock';
import {i18n, useLabels, useLanguage} from 'services/i18n';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig} from 'store/kiosk/selectors';
import type {Tone} from 'theme/theme';

const STATUS_TONES: Record<Status, Tone> = {
  available: 'neutral',
  out: 'brand',
  meeting: 'brand',
  custom: 'brand',
  holiday: 'warning',
};

interface HostLabels {
  /** `null` at a locked door. */
  status: ChipProps | null;
  until: string | null;
  /** Only on a kiosk that serves several. */
  subCompany: string | null;
}

/** What a kiosk says of a person besides their name. */
export function useHostLabels({
  isIn,
  status,
  statusText,
  statusUntil,
  subCompanyId,
}: DirectoryEntry): HostLabels {
  const label = useLabels();
  const {subCompanies, organisation} = useAppSelector(selectKioskConfig);
  const language = useLanguage();
  const isHere = isIn && status === 'available';
  return {
    status: status
      ? {
          label:
            (status === 'custom' && statusText) ||
            label(isHere ? 'common.in' : `common.status.${status}`),
          tone: isHere ? 'success' : STATUS_TONES[status],
        }
      : null,
    until: statusUntil
      ? i18n.t('search.until', {
          time: writtenTime(statusUntil, {
            language,
            timezone: organisation.timezone,
            now: serverNow(),
          }).brief,
        })
      : null,
    subCompany:
      subCompanies.length > 1
        ? (subCompanies.find(({id}) => id === subCompanyId)?.name ?? null)
        : null,
  };
}
