import type {ReactElement} from 'react';
import {ClockField} from './clock/ClockField';
import type {InputProps} from './Field';

/** Its value is `HH:mm`. */
export function TimeOfDayField(props: InputProps<string | null>): ReactElement {
  return <ClockField {...props} mode="time" start="12:00" />;
}
