import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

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
  Ticket: undefined;
  LeaveKioskMode: undefined;
};

export function useKioskNavigation(): StackNavigationProp<KioskRoutes> {
  return useNavigation();
}
