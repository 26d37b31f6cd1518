import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormPage, type FormPageProps} from './FormPage';
import type {RecordForm} from './useRecordForm';

interface Props {
  form: FormPageProps['form'] &
    Pick<
      RecordForm<object, object>,
      'hasUnsavedChanges' | 'remove' | 'removing'
    >;
  /** Offers Delete, and says what deleting means. */
  removal?: {name: string; consequence: string} | null;
  children: ReactNode;
}

export function RecordPage({form, removal, children}: Props): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <FormPage form={form} hasUnsavedChanges={form.hasUnsavedChanges}>
      {children}
      {removal && (
        <>
          <Button
            kind="outline"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => setAsking(true)}
          />
          <ConfirmSheet
            danger
            visible={asking}
            title={t('admin.askDelete', {name: removal.name})}
            message={removal.consequence}
            confirmLabel={t('common.delete')}
            busy={form.removing}
            onCancel={() => setAsking(false)}
            onConfirm={() => void form.remove().then(() => setAsking(false))}
          />
        </>
      )}
    </FormPage>
  );
}
