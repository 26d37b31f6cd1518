import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

export type KioskRoutes = {
  Home: undefined;
  /** `null` is reception. */
  Confirm: {hostId: string | null; group?: {name: string; size: number}};
  Group: undefined;
  GroupHost: {group: {name: string; size: number}};
  Wifi: undefined;
  Parking: {hostId?: string} | undefined;
  Ticket: undefined;
  LeaveKioskMode: undefined;
};

export function useKioskNavigation(): StackNavigationProp<KioskRoutes> {
  return useNavigation();
}
