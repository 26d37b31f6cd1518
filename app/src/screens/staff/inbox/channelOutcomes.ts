import type {Delivery} from '@reception/core/api/deliveries';
import type {StaffVisit} from '@reception/core/api/visits';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

const BEST_FIRST: Delivery['state'][] = ['sent', 'queued', 'failed'];

/** Each channel's best outcome in the current round, however many people were notified on it. */
export function channelOutcomes({
  deliveries,
  escalated,
}: StaffVisit): Delivery[] {
  const current = deliveries.filter(({round}) => round === (escalated ? 1 : 0));
  const ranked = sortBy(current, ({state}) => BEST_FIRST.indexOf(state));
  return sortBy(uniqBy(ranked, 'channel'), 'channel');
}
