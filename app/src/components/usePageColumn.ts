import {useWindowDimensions, type ViewStyle} from 'react-native';
import {theme} from 'theme/theme';
import {useIsKiosk} from './scale';
import {useIsWide} from './useIsWide';

const STAFF_COLUMN_WIDTH = 800;
const KIOSK_COLUMN_WIDTH = 880;
/** Less than this is left of a tablet that lies down with its keyboard up. */
const TALL_FROM = 500;

/** The centred column, with its margins, that a page's content keeps to. */
export function usePageColumn(): ViewStyle {
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const margin = theme.space(useIsWide() ? 6 : 3);
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: useIsKiosk() ? KIOSK_COLUMN_WIDTH : STAFF_COLUMN_WIDTH,
    paddingHorizontal: margin,
    paddingVertical: isTall ? margin : theme.space(2),
  };
}
