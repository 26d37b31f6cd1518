import {useIsWide} from 'components/useIsWide';
import {useWindowDimensions} from 'react-native';

const ROOMY_FROM_HEIGHT = 760;

/** False on phones, and on small tablets lying down. */
export function useIsRoomy(): boolean {
  const {height} = useWindowDimensions();
  return useIsWide() && height >= ROOMY_FROM_HEIGHT;
}
