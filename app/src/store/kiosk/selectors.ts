import type {KioskConfig} from '@reception/core/api/kiosks';
import type {Language} from '@reception/core/text/languages';
import type {RootState} from 'store/rootReducer';

export const selectHasConfig = ({kiosk}: RootState): boolean =>
  kiosk.config !== null;

/** For the kiosk's screens, which open only once it is known. A saga waits for `configReceived`. */
export function selectKioskConfig({kiosk}: RootState): KioskConfig {
  if (!kiosk.config) {
    throw new Error("The kiosk's settings are not known yet");
  }
  return kiosk.config;
}

export const selectVisitorLanguage = (state: RootState): Language =>
  state.kiosk.language ?? selectKioskConfig(state).organisation.defaultLanguage;

export const selectVisitorNumber = ({kiosk}: RootState): number =>
  kiosk.visitorNumber;
