import {MAX_REPLY_LENGTH} from '@reception/core/api/quickReplies';
import {replyText, type Reply} from '@reception/core/api/visits';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {LeaveGuard} from 'components/form/LeaveGuard';
import {useSchemaForm, type Refusal} from 'components/form/useSchemaForm';
import {Spinner} from 'components/Spinner';
import {Stack} from 'components/Stack';
import {TextField} from 'components/TextField';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {quickRepliesWanted, selectQuickReplies} from 'store/quickReplies/slice';
import {useReplyText} from '../useReplyText';

const freeText = z.object({text: replyText});

interface Props {
  refusal: Refusal | null;
  onReply: (reply: Reply) => Promise<void>;
}

export function ReplyCard({refusal, onReply}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const read = useReplyText();
  const {items, error} = useAppSelector(selectQuickReplies);
  const form = useSchemaForm(freeText, {text: ''});
  const [sending, setSending] = useState<Reply | null>(null);

  async function send(reply: Reply): Promise<void> {
    if (!sending) {
      setSending(reply);
      await onReply(reply);
      setSending(null);
    }
  }
  const sendText = form.submit(send);

  return (
    <Card title={t('staff.notice.reply')}>
      {refusal && (
        <Banner tone="danger" message={t(`errors.${refusal.code}`)} />
      )}
      {!items &&
        (error ? (
          <Banner
            message={t('staff.notice.noQuickReplies')}
            action={{
              label: t('common.retry'),
              onPress: () => dispatch(quickRepliesWanted()),
            }}
          />
        ) : (
          <Spinner />
        ))}
      <Stack gap={2}>
        {items?.map(({id, text}) => (
          <Button
            key={id}
            kind="tonal"
            label={read(text)}
            busy={sending?.quickReplyId === id}
            onPress={() => send({quickReplyId: id})}
          />
        ))}
      </Stack>
      <TextField
        {...form.field('text')}
        label={t('staff.notice.ownWords')}
        hint={t('staff.notice.length', {
          used: form.values.text.length,
          max: MAX_REPLY_LENGTH,
        })}
        maxLength={MAX_REPLY_LENGTH}
        enterKeyHint="send"
        onSubmitEditing={sendText}
      />
      <Button
        kind="outline"
        icon="send"
        label={t('staff.notice.send')}
        busy={Boolean(sending?.text)}
        onPress={sendText}
      />
      <LeaveGuard when={form.isDirty} />
    </Card>
  );
}
