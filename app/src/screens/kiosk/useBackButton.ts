import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {onBackButton} from 'services/backButton';

/** For a screen with none beneath it, where Android's Back would close the app. */
export function useBackButton(handler: () => void): void {
  const isFocused = useIsFocused();
  const handle = useEffectEvent(handler);
  useEffect(
    () => (isFocused ? onBackButton(() => handle()) : undefined),
    [isFocused],
  );
}
