import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'components/ConfirmSheet';

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({when}: {when: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({data}) => setLeaving(data.action));
  return (
    <ConfirmSheet
      danger
      visible={leaving !== null}
      title={t('common.unsaved.title')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.stay')}
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) {
          navigation.dispatch(leaving);
        }
      }}
    />
  );
}
