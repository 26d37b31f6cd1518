import {SECOND_MS} from '@reception/core/time/durations';

const FIRST_MS = SECOND_MS;
const LONGEST_MS = 30 * SECOND_MS;

/** Doubles from 1 s to 30 s, with jitter so that kiosks do not all return at once. */
export function backoffMs(failures: number, random = Math.random): number {
  const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures + 1));
  return ceiling / 2 + (random() * ceiling) / 2;
}
