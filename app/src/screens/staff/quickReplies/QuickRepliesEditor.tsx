import {
  MAX_QUICK_REPLIES,
  type QuickReply,
  type QuickReplyDraft,
} from '@reception/core/api/quickReplies';
import type {Translations} from '@reception/core/text/languages';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {NotLoaded} from 'components/NotLoaded';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Page} from 'layouts/Page';
import {showError} from 'store/feedback/slice';
import {useAppDispatch} from 'store/hooks';
import type {Outcome} from 'store/requests';
import {useReplyText} from '../useReplyText';
import {QuickReplyRow} from './QuickReplyRow';
import {QuickReplySheet} from './QuickReplySheet';

interface Props {
  /** `null` while they load. */
  items: QuickReply[] | null;
  loadError?: string | null;
  onRetry: () => void;
  onSave: (drafts: QuickReplyDraft[]) => Promise<Outcome<unknown>>;
  /** Whose replies these are, where that needs saying. */
  intro?: string;
  /** The last reply cannot be deleted. */
  keepOne?: boolean;
}

function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** A list of quick replies, where every change is saved at once. */
export function QuickRepliesEditor({
  items,
  loadError,
  onRetry,
  onSave,
  intro,
  keepOne,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const read = useReplyText();
  const [editing, setEditing] = useState<QuickReplyDraft | null>(null);
  const [deleting, setDeleting] = useState<QuickReply | null>(null);
  const [saving, setSaving] = useState(false);

  if (!items) {
    return (
      <Page>
        <NotLoaded error={loadError} onRetry={onRetry} />
      </Page>
    );
  }

  const save = async (drafts: QuickReplyDraft[]): Promise<Outcome<unknown>> => {
    setSaving(true);
    const outcome = await onSave(drafts.map(({id, text}) => ({id, text})));
    setSaving(false);
    return outcome;
  };

  const rearrange = async (drafts: QuickReplyDraft[]): Promise<void> => {
    // A second change would be made to the list as it was before the first.
    if (saving) {
      return;
    }
    const outcome = await save(drafts);
    setDeleting(null);
    if (!outcome.ok) {
      dispatch(showError(outcome.error.code));
    }
  };

  const saveText = (text: Translations): Promise<Outcome<unknown>> =>
    save(
      items.some(({id}) => id === editing?.id)
        ? items.map((item) =>
            item.id === editing?.id ? {...item, text} : item,
          )
        : [...items, {text}],
    );

  const isFull = items.length >= MAX_QUICK_REPLIES;
  return (
    <Page
      footer={
        <Button
          icon={isFull ? undefined : 'plus'}
          label={
            isFull
              ? t('staff.quickReplies.full', {max: MAX_QUICK_REPLIES})
              : t('staff.quickReplies.add')
          }
          disabled={isFull}
          onPress={() => setEditing({text: {}})}
        />
      }>
      <Stack gap={1}>
        {intro ? <Text>{intro}</Text> : null}
        <Text color="muted">{t('staff.quickReplies.howToEdit')}</Text>
      </Stack>
      <Card flush>
        {items.map((reply, index) => (
          <QuickReplyRow
            key={reply.id}
            reply={reply}
            onEdit={() => setEditing(reply)}
            onUp={
              index > 0
                ? () => rearrange(moved(items, index, index - 1))
                : undefined
            }
            onDown={
              index < items.length - 1
                ? () => rearrange(moved(items, index, index + 1))
                : undefined
            }
            onDelete={
              keepOne && items.length === 1
                ? undefined
                : () => setDeleting(reply)
            }
          />
        ))}
      </Card>
      {editing && (
        <QuickReplySheet
          title={t(
            editing.id ? 'staff.quickReplies.edit' : 'staff.quickReplies.add',
          )}
          text={editing.text}
          onSave={saveText}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          visible
          danger
          busy={saving}
          title={t('staff.quickReplies.confirmDelete', {
            text: read(deleting.text),
          })}
          message={
            items.length === 1 ? t('staff.quickReplies.lastOne') : undefined
          }
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            rearrange(items.filter(({id}) => id !== deleting.id))
          }
          onCancel={() => setDeleting(null)}
        />
      )}
    </Page>
  );
}
