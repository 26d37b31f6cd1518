import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type {StyleSheet} from 'react-native';
import {
  KIOSK_SCALE,
  SMALL_KIOSK_SCALE,
  STAFF_SCALE,
  type Scale,
} from 'theme/scales';
import {sheetFor, type Sheet} from 'theme/sheets';
import {useIsWide} from './useIsWide';

const ScaleContext = createContext(STAFF_SCALE);

/** Everything inside is sized for someone standing at a tablet. */
export function KioskScale({children}: PropsWithChildren): ReactElement {
  const scale = useIsWide() ? KIOSK_SCALE : SMALL_KIOSK_SCALE;
  return <ScaleContext value={scale}>{children}</ScaleContext>;
}

export function useScale(): Scale {
  return useContext(ScaleContext);
}

export function useIsKiosk(): boolean {
  return useScale() !== STAFF_SCALE;
}

/** Makes a hook for styles that follow the scale. */
export function scaledStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (scale: Scale) => Sheet<Styles>,
): () => Styles {
  const stylesFor = sheetFor(describe);
  return function useStyles() {
    return stylesFor(useScale());
  };
}
