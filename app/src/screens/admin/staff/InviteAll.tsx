import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {inviteAll} from 'store/admin/requests';
import {selectInvitedCount, selectOffice} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {useRequest, type Outcome} from 'store/requests';

function Report({outcome}: {outcome: Outcome<string[]>}): ReactElement {
  const {t} = useTranslation();
  const count = useAppSelector(selectInvitedCount);
  const failed = outcome.ok ? outcome.value : [];
  return (
    <>
      {count > 0 && (
        <Banner tone="success" message={t('admin.invite.mailed', {count})} />
      )}
      {!outcome.ok && (
        <Banner tone="danger" message={t(`errors.${outcome.error.code}`)} />
      )}
      {failed.length > 0 && (
        <>
          <Banner
            tone="danger"
            message={t('admin.invite.notMailed', {count: failed.length})}
          />
          <Text selectable>{failed.join('\n')}</Text>
        </>
      )}
      {outcome.ok && count + failed.length === 0 && (
        <Text>{t('admin.invite.nobody')}</Text>
      )}
    </>
  );
}

export function InviteAll(): ReactElement {
  const {t} = useTranslation();
  const canMail = useAppSelector(selectOffice).overview.configured.email;
  const count = useAppSelector(selectInvitedCount);
  const [send, sending] = useRequest(inviteAll);
  const [open, setOpen] = useState(false);
  const [outcome, setOutcome] = useState<Outcome<string[]> | null>(null);

  function close(): void {
    setOpen(false);
    setOutcome(null);
  }

  async function start(): Promise<void> {
    setOutcome(await send());
    // The report shows even if the sheet was closed meanwhile.
    setOpen(true);
  }

  const question = canMail ? (
    <>
      <Text>{t('admin.invite.allAbout')}</Text>
      <Button
        icon="email-outline"
        label={
          sending
            ? t('admin.invite.mailed', {count})
            : t('admin.invite.allSend')
        }
        busy={sending}
        onPress={() => void start()}
      />
    </>
  ) : (
    <Banner message={t('admin.invite.allNeedsMail')} />
  );

  return (
    <>
      <Button
        kind="outline"
        icon="email-outline"
        label={t('admin.invite.all')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('admin.invite.all')} onClose={close}>
        {outcome ? <Report outcome={outcome} /> : question}
      </Sheet>
    </>
  );
}
