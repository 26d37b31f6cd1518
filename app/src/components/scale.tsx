import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  KIOSK_SCALE,
  SMALL_KIOSK_SCALE,
  STAFF_SCALE,
  type Scale,
} from 'theme/scales';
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
