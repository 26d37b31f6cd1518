import {canEscalate} from '@reception/core/visits/states';
import type {TFunction} from 'i18next';
import type {Phase} from 'store/visit/phase';
import type {Host, Progress} from 'store/visit/slice';

export interface Situation {
  phase: Phase;
  progress: Progress;
  host: Host | null;
  offline: boolean;
}

interface Wording {
  title: string;
  hint?: string;
}

/** Who is expected to answer, or did: a host, or `null` for reception. */
export function counterpart({progress, host}: Situation): Host | null {
  const isReception = progress.repliedAs
    ? progress.repliedAs === 'reception'
    : progress.viaReception || progress.escalated;
  return isReception ? null : host;
}

/** Whether the visitor has nothing left to try here, or no way to try it. */
export function needsHelpPhone(situation: Situation): boolean {
  const {phase, progress} = situation;
  return phase === 'unanswered'
    ? !counterpart(situation) || !canEscalate(progress)
    : phase === 'unreachable' || phase === 'outOfTouch';
}

export function describe(situation: Situation, t: TFunction): Wording {
  const {phase, progress} = situation;
  const host = counterpart(situation)?.name;
  switch (phase) {
    case 'counting':
      if (host) {
        return {title: t('kiosk.waiting.notifying', {host})};
      }
      return {
        title: t('kiosk.waiting.notifyingReception'),
        hint: situation.host
          ? t('kiosk.waiting.inPlaceOf', {host: situation.host.name})
          : undefined,
      };
    case 'answered':
      return {
        title: host
          ? t('kiosk.waiting.hostReplied', {host})
          : t('kiosk.waiting.receptionReplied'),
      };
    case 'unanswered':
      return {
        title: host
          ? t('kiosk.waiting.unanswered', {host})
          : t('kiosk.waiting.receptionUnanswered'),
        hint: t('kiosk.waiting.lateReply'),
      };
    case 'unreachable':
      return {
        title:
          situation.host && !progress.escalated
            ? t('kiosk.waiting.unreachable', {host: situation.host.name})
            : t('kiosk.waiting.receptionUnreachable'),
      };
    case 'outOfTouch':
      return {title: t('kiosk.waiting.outOfTouch')};
  }
}
