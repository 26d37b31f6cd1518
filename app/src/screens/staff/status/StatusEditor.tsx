import {status as statuses, type Staff} from '@reception/core/api/staff';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Choice} from 'components/Choice';
import {DateTimeField} from 'components/DateTimeField';
import {Switch} from 'components/Switch';
import {TextField} from 'components/TextField';
import {useAppSelector} from 'store/hooks';
import {setPresence} from 'store/people/sagas';
import {useRequest} from 'store/requests';
import {selectMe} from 'store/session/selectors';
import {FormPage} from '../FormPage';
import {useSavedForm} from '../useSavedForm';
import {statusForm, statusOf, type StatusForm} from './statusForm';

/** One person's presence, which is saved at once, and their status. */
export function StatusEditor({person}: {person: Staff}): ReactElement {
  const {id, isIn} = person;
  const {t} = useTranslation();
  const {timezone} = useAppSelector(selectMe).organisation;
  const [toggle, toggling] = useRequest(setPresence, {snackbar: true});
  const [save] = useRequest(setPresence);
  const form: StatusForm = useSavedForm({
    schema: statusForm,
    initial: statusOf(person),
    stored: person,
    // A status, its text and its end belong together.
    send: (_changes, values) => save({id, ...values}),
    onSaved: (saved) => form.reset(statusOf(saved)),
  });
  const chosen = form.values.status;

  return (
    <FormPage form={form}>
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
    </FormPage>
  );
}
