import {useWindowDimensions} from 'react-native';
import {theme} from 'theme/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= theme.wideFrom;
}
