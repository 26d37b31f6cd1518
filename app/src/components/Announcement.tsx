import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say the text whenever it changes. Nothing is shown. */
export function Announcement({text}: {text: string | null}): null {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return null;
}
