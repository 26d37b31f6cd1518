import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {DiscardSheet} from './DiscardSheet';
import {useCloseWarning} from './useCloseWarning';

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({when}: {when: boolean}): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({data}) => setLeaving(data.action));
  useCloseWarning(when);
  return (
    <DiscardSheet
      visible={leaving !== null}
      onStay={() => setLeaving(null)}
      onDiscard={() => {
        setLeaving(null);
        if (leaving) {
          navigation.dispatch(leaving);
        }
      }}
    />
  );
}
