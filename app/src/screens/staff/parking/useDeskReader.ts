import type {Reader} from '@reception/core/time/writtenTime';
import {SECOND_MS} from '@reception/core/time/durations';
import {useLanguage} from 'services/i18n';
import {useAppSelector, useNow} from 'store/hooks';
import {selectMe} from 'store/session/selectors';

/** It ticks, since no event tells that a ticket has run out. */
export function useDeskReader(): Reader {
  return {
    language: useLanguage(),
    timezone: useAppSelector(selectMe).organisation.timezone,
    now: useNow(10 * SECOND_MS),
  };
}
