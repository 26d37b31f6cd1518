import {presence, type Staff} from '@reception/core/api/staff';
import {serverNow} from 'services/clock';
import * as z from 'zod';
import type {SavedForm} from '../useSavedForm';

const checked = presence
  .omit({isIn: true})
  .refine(({status, statusText}) => status !== 'custom' || statusText, {
    path: ['statusText'],
    params: {problem: 'required'},
  })
  .refine(
    ({statusUntil}) => !statusUntil || Date.parse(statusUntil) > serverNow(),
    {path: ['statusUntil'], params: {problem: 'staff.status.untilPassed'}},
  );

/** What a hidden field still holds is neither checked nor saved. */
export const statusForm = z
  .custom<z.input<typeof checked>>()
  .transform(({status, statusText, statusUntil}) => ({
    status,
    statusText: status === 'custom' ? statusText : null,
    statusUntil: status === 'available' ? null : statusUntil,
  }))
  .pipe(checked);

type Status = z.input<typeof statusForm>;
export type StatusForm = SavedForm<Status, z.output<typeof statusForm>>;

export function statusOf({status, statusText, statusUntil}: Staff): Status {
  return {status, statusText, statusUntil};
}
