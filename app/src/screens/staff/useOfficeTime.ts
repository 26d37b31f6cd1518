import {calendarDay, timeOfDay} from '@reception/core/time/zones';
import {serverNow} from 'services/clock';
import {useAppSelector} from 'store/hooks';
import {selectMe} from 'store/session/selectors';

/** Writes a time on the office's clock, with its date unless that is today. */
export function useOfficeTime(): (time: string) => string {
  const timezone = useAppSelector(
    (state) => selectMe(state).organisation.timezone,
  );
  return (time) => {
    const day = calendarDay(time, timezone);
    const clock = timeOfDay(time, timezone);
    return day === calendarDay(serverNow(), timezone)
      ? clock
      : `${day} ${clock}`;
  };
}
