import type {TicketState} from '@reception/core/parking/tickets';
import type {ChipProps} from 'components/Chip';
import type {TFunction} from 'i18next';

const LOOKS = {
  valid: {tone: 'success', icon: 'check-circle-outline'},
  expired: {tone: 'warning', icon: 'clock-alert-outline'},
  void: {tone: 'danger', icon: 'cancel'},
} as const;

/** A ticket's state as a word, an icon and a colour, on the kiosk and at the desk alike. */
export function ticketLook(
  state: TicketState,
  t: TFunction,
): Required<Omit<ChipProps, 'testID'>> {
  return {...LOOKS[state], label: t(`parking.state.${state}`)};
}
