import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QuickRepliesEditor} from 'screens/staff/quickReplies/QuickRepliesEditor';
import {loadDefaultReplies, saveDefaultReplies} from 'store/admin/requests';
import {useRequest} from 'store/requests';
import {useAnswer} from './components/useAnswer';

export function DefaultReplies(): ReactElement {
  const {t} = useTranslation();
  const {value, error, reload, replace} = useAnswer(
    loadDefaultReplies,
    undefined,
  );
  const [save] = useRequest(saveDefaultReplies);
  return (
    <QuickRepliesEditor
      keepOne
      intro={t('admin.replies.about')}
      items={value}
      loadError={error}
      onRetry={reload}
      onSave={async (drafts) => {
        const outcome = await save(drafts);
        if (outcome.ok) {
          replace(outcome.value);
        }
        return outcome;
      }}
    />
  );
}
