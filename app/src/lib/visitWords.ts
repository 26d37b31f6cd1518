import type {StaffVisit} from '@reception/core/api/visits';
import type {TFunction} from 'i18next';

export function visitorOf({visitorName}: StaffVisit, t: TFunction): string {
  return visitorName || t('staff.visit.erasedName');
}

/** The company and the head count; empty for a lone visitor who named no company. */
export function partyOf(
  {company, partySize}: StaffVisit,
  t: TFunction,
): string {
  return [company, partySize > 1 && t('staff.visit.people', {count: partySize})]
    .filter(Boolean)
    .join(' · ');
}

/** Whom the visitor came for. */
export function hostOf(
  {hostId, hostName}: StaffVisit,
  myId: string,
  t: TFunction,
): string {
  if (hostId === null) {
    return t('staff.visit.forReception');
  }
  return hostId === myId
    ? t('staff.visit.forMe')
    : t('staff.visit.forHost', {host: hostName ?? t('common.formerEmployee')});
}
