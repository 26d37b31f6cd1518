import {SECOND_MS} from '@reception/core/time/durations';
import {useNow} from 'store/hooks';

/** It ticks, since no event tells that a ticket has run out. */
export const useTicketClock = (): number => useNow(10 * SECOND_MS);
