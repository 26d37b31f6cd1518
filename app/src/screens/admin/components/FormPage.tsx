import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {FormFailure} from 'components/form/FormFailure';
import {LeaveGuard} from 'components/form/LeaveGuard';
import {Page} from 'layouts/Page';
import {selectIsUploading} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import type {SavedForm} from './useSavedForm';

export interface FormPageProps {
  form: Pick<SavedForm<object, object>, 'save' | 'saving' | 'otherFailure'>;
  hasUnsavedChanges: boolean;
  children: ReactNode;
}

export function FormPage({
  form,
  hasUnsavedChanges,
  children,
}: FormPageProps): ReactElement {
  const {t} = useTranslation();
  const uploading = useAppSelector(selectIsUploading);
  return (
    <Page
      footer={
        <>
          <FormFailure form={form} />
          <Button
            label={t('common.save')}
            busy={form.saving}
            disabled={uploading}
            onPress={form.save}
          />
        </>
      }>
      {children}
      <LeaveGuard when={hasUnsavedChanges} />
    </Page>
  );
}
