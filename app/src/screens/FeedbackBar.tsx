import {Snackbar} from 'components/Snackbar';
import {useIsWide} from 'components/useIsWide';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {feedbackDismissed, selectFeedback} from 'store/feedback/slice';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {selectMode} from 'store/session/selectors';
import {theme} from 'theme/theme';

/** The app's one snackbar. */
export function FeedbackBar(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const feedback = useAppSelector(selectFeedback);
  const isStaff = useAppSelector(selectMode) === 'staff';
  const inset = useIsWide() && isStaff ? theme.drawerWidth : 0;
  const bar = {inset, onDismiss: () => dispatch(feedbackDismissed())};
  if (!feedback) {
    return null;
  }
  return 'text' in feedback ? (
    <Snackbar {...bar} message={feedback.text} />
  ) : (
    <Snackbar
      {...bar}
      tone="danger"
      message={t(`errors.${feedback.errorCode}`)}
    />
  );
}
