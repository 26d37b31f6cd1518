import type {Page} from '@reception/core/api/fields';
import type {Staff} from '@reception/core/api/staff';
import type {Services} from '../services';
import {listRecords} from './records';

export type RecordSearch = (
  coverage: 'all' | string[],
  q: string,
  after: string | undefined,
) => Promise<Page<Staff>>;

export function createRecordSearch(services: Services): RecordSearch {
  return (coverage, q, after) => listRecords(services, coverage, {q, after});
}
