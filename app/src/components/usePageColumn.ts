import type {ViewStyle} from 'react-native';
import {theme} from 'theme/theme';
import {useIsKiosk} from './scale';
import {useIsWide} from './useIsWide';

const STAFF_COLUMN_WIDTH = 800;
const KIOSK_COLUMN_WIDTH = 880;

/** The centred column, with its margins, that a page's content keeps to. */
export function usePageColumn(): ViewStyle {
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: useIsKiosk() ? KIOSK_COLUMN_WIDTH : STAFF_COLUMN_WIDTH,
    padding: theme.space(useIsWide() ? 6 : 3),
  };
}
