import {type Time, timeOfDay} from '../time/zones';

export interface NightHours {
  /** `HH:mm` */
  nightStart: string | null;
  nightEnd: string | null;
  timezone: string;
}

/** From the start up to the end, by the office's wall clock, across midnight too. */
export function isNight(
  time: Time,
  {nightStart, nightEnd, timezone}: NightHours,
): boolean {
  if (!nightStart || !nightEnd) {
    return false;
  }
  const now = timeOfDay(time, timezone);
  return nightStart <= nightEnd
    ? nightStart <= now && now < nightEnd
    : nightStart <= now || now < nightEnd;
}
