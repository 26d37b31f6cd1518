import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Stack} from 'components/Stack';
import {FormPage, type FormPageProps} from 'screens/staff/FormPage';
import {selectIsUploading} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {useAdminNavigation} from '../navigators/routes';
import type {RecordForm} from './useRecordForm';

interface Props {
  form: FormPageProps['form'] &
    Pick<RecordForm<object, object>, 'remove' | 'removing'>;
  /** The saved record's name, which heads the page. A new record has none. */
  name?: string;
  /** What deleting it means. Without this it cannot be deleted here. */
  deleting?: string;
  children: ReactNode;
}

export function RecordPage({
  form,
  name,
  deleting,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const uploading = useAppSelector(selectIsUploading);
  const [asking, setAsking] = useState(false);
  useLayoutEffect(() => {
    if (name) {
      navigation.setOptions({title: name});
    }
  }, [navigation, name]);
  return (
    <FormPage form={form} saveDisabled={uploading}>
      {children}
      {name && deleting ? (
        <Stack row>
          <Button
            kind="outline"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => setAsking(true)}
          />
          <ConfirmSheet
            danger
            visible={asking}
            title={t('admin.askDelete', {name})}
            message={deleting}
            confirmLabel={t('common.delete')}
            busy={form.removing}
            onCancel={() => setAsking(false)}
            onConfirm={() => void form.remove().then(() => setAsking(false))}
          />
        </Stack>
      ) : null}
    </FormPage>
  );
}
