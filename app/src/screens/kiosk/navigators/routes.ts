import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import type {IssuedTicket} from '@reception/core/api/parking';

export interface Group {
  visitorName: string;
  partySize: number;
}

export type KioskRoutes = {
  Home: undefined;
  /** `null` is reception. */
  Confirm: {hostId: string | null; group?: Group};
  Group: undefined;
  GroupHost: {group: Group};
  Waiting: undefined;
  Wifi: undefined;
  Parking: {hostId?: string} | undefined;
  ParkingHost: undefined;
  Ticket: {ticket: IssuedTicket; hostId: string};
  LeaveKioskMode: undefined;
};

export function useKioskNavigation(): StackNavigationProp<KioskRoutes> {
  return useNavigation();
}
