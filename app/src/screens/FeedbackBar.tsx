import {Snackbar} from 'components/Snackbar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {feedbackDismissed, selectFeedback} from 'store/feedback/slice';
import {useAppDispatch, useAppSelector} from 'store/hooks';

/** The app's one snackbar. */
export function FeedbackBar(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const feedback = useAppSelector(selectFeedback);
  const dismiss = () => dispatch(feedbackDismissed());
  if (!feedback) {
    return null;
  }
  return 'text' in feedback ? (
    <Snackbar message={feedback.text} onDismiss={dismiss} />
  ) : (
    <Snackbar
      tone="danger"
      message={t(`errors.${feedback.errorCode}`)}
      onDismiss={dismiss}
    />
  );
}
