import {status as statuses, type Staff} from '@reception/core/api/staff';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Choice} from 'components/Choice';
import {DateTimeField} from 'components/DateTimeField';
import {FormFailure} from 'components/form/FormFailure';
import {LeaveGuard} from 'components/form/LeaveGuard';
import {useSchemaForm, type Refusal} from 'components/form/useSchemaForm';
import {Switch} from 'components/Switch';
import {TextField} from 'components/TextField';
import {Page} from 'layouts/Page';
import {showMessage} from 'store/feedback/slice';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {setPresence} from 'store/people/sagas';
import {useRequest} from 'store/requests';
import {selectMe} from 'store/session/selectors';
import {statusForm} from './statusForm';

/** One person's presence, which is saved at once, and their status. */
export function StatusEditor({person}: {person: Staff}): ReactElement {
  const {id, isIn, status, statusText, statusUntil} = person;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {timezone} = useAppSelector(selectMe).organisation;
  const [toggle, toggling] = useRequest(setPresence, {snackbar: true});
  const [save, saving] = useRequest(setPresence);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const form = useSchemaForm(
    statusForm,
    {status, statusText, statusUntil},
    refusal,
  );
  const chosen = form.values.status;

  // A status also lapses, or is set by someone else, while this screen is open.
  const follow = useEffectEvent(
    () => form.isDirty || form.reset({status, statusText, statusUntil}),
  );
  useEffect(() => void follow(), [status, statusText, statusUntil]);

  const submit = form.submit(async (parsed) => {
    const outcome = await save({id, ...parsed});
    setRefusal(outcome.ok ? null : outcome.error);
    if (outcome.ok) {
      form.reset(parsed);
      dispatch(showMessage(t('common.saved')));
    }
  });

  return (
    <Page
      footer={
        <>
          <FormFailure form={form} />
          <Button label={t('common.save')} busy={saving} onPress={submit} />
        </>
      }>
      <Card>
        <Switch
          label={t('common.in')}
          hint={t('staff.status.inHint')}
          value={isIn}
          onChange={(next) => toggling || toggle({id, isIn: next})}
        />
      </Card>
      <Card>
        <Choice
          {...form.field('status')}
          label={t('staff.status.label')}
          options={statuses.options.map((value) => ({
            value,
            label: t(`common.status.${value}`),
          }))}
        />
        {chosen === 'holiday' && (
          <Banner tone="neutral" message={t('staff.status.holidayHint')} />
        )}
        {chosen === 'custom' && (
          <TextField
            {...form.field('statusText')}
            label={t('staff.status.text')}
          />
        )}
        {chosen !== 'available' && (
          <DateTimeField
            {...form.field('statusUntil')}
            label={t('staff.status.until')}
            hint={t('staff.status.untilHint')}
            timezone={timezone}
          />
        )}
      </Card>
      <LeaveGuard when={form.isDirty} />
    </Page>
  );
}
