import type {DirectoryEntry} from '@reception/core/api/directory';
import type {Status} from '@reception/core/api/staff';
import {calendarDay, timeOfDay} from '@reception/core/time/zones';
import type {ChipProps} from 'components/Chip';
import {useTranslation} from 'react-i18next';
import {serverNow} from 'services/clock';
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

function timeOrDate(time: string, timezone: string): string {
  const day = calendarDay(time, timezone);
  const clock = timeOfDay(time, timezone);
  return day === calendarDay(serverNow(), timezone) ? clock : `${day} ${clock}`;
}

/** What a kiosk says of a person besides their name. */
export function useHostLabels({
  isIn,
  status,
  statusText,
  statusUntil,
  subCompanyId,
}: DirectoryEntry): HostLabels {
  const {t} = useTranslation();
  const {subCompanies, organisation} = useAppSelector(selectKioskConfig);
  const isHere = isIn && status === 'available';
  return {
    status: status
      ? {
          label:
            (status === 'custom' && statusText) ||
            t(isHere ? 'common.in' : `common.status.${status}`),
          tone: isHere ? 'success' : STATUS_TONES[status],
        }
      : null,
    until: statusUntil
      ? t('search.until', {
          time: timeOrDate(statusUntil, organisation.timezone),
        })
      : null,
    subCompany:
      subCompanies.length > 1
        ? (subCompanies.find(({id}) => id === subCompanyId)?.name ?? null)
        : null,
  };
}
