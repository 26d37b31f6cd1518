import type {StaffVisit} from '@reception/core/api/visits';
import type {TFunction} from 'i18next';
import {dotted} from './dotted';

export function visitorOf({visitorName}: StaffVisit, t: TFunction): string {
  return visitorName || t('staff.visit.erasedName');
}

/** The company and the head count; empty for a lone visitor who named no company. */
export function partyOf(
  {company, partySize}: StaffVisit,
  t: TFunction,
): string {
  return dotted(
    company,
    partySize > 1 && t('staff.visit.people', {count: partySize}),
  );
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

/** What staff are told when a visitor starts to wait. */
export function arrivalOf(
  visit: StaffVisit,
  myId: string,
  t: TFunction,
): {title: string; body: string} {
  return {
    title: t('staff.push.title', {visitor: visitorOf(visit, t)}),
    body: dotted(partyOf(visit, t), hostOf(visit, myId, t), visit.kioskName),
  };
}
