import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {FormFailure} from 'components/form/FormFailure';
import {LeaveGuard} from 'components/form/LeaveGuard';
import {Page} from 'layouts/Page';
import type {SavedForm} from './useSavedForm';

export interface FormPageProps {
  form: Pick<
    SavedForm<object, object>,
    'save' | 'saving' | 'isDirty' | 'otherFailure'
  >;
  saveDisabled?: boolean;
  children: ReactNode;
}

/** A form over its Save button, which asks before changes are abandoned. */
export function FormPage({
  form,
  saveDisabled,
  children,
}: FormPageProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Page
      footer={
        <>
          <FormFailure form={form} />
          <Button
            label={t('common.save')}
            busy={form.saving}
            disabled={saveDisabled}
            onPress={form.save}
          />
        </>
      }>
      {children}
      <LeaveGuard when={form.isDirty} />
    </Page>
  );
}
