// The zone data comes with the library, so nothing here depends on a device's Intl.
import moment from 'moment-timezone';

export type Time = number | string;

export function isTimezone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function timezones(): string[] {
  return moment.tz.names();
}

export function countries(): string[] {
  return moment.tz.countries();
}

/** The country that uses a zone, unless several share it. */
export function countryOf(timezone: string): string | null {
  const [only, ...others] = moment.tz.zone(timezone)?.countries() ?? [];
  return only && others.length === 0 ? only : null;
}

export function inZone(time: Time, timezone: string): moment.Moment {
  return moment.tz(time, timezone);
}

/** `HH:mm` */
export function timeOfDay(time: Time, timezone: string): string {
  return inZone(time, timezone).format('HH:mm');
}

/** `YYYY-MM-DD` */
export function calendarDay(time: Time, timezone: string): string {
  return inZone(time, timezone).format('YYYY-MM-DD');
}
