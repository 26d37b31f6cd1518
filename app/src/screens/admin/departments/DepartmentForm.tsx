import {newDepartment, type Department} from '@reception/core/api/departments';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Field} from 'components/Field';
import {Select} from 'components/Select';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {departments} from 'store/admin/collections';
import {
  selectOnlySubCompanyId,
  selectSubCompaniesById,
  selectSubCompanyOptions,
} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {RecordLoader} from '../components/RecordLoader';
import {RecordPage} from '../components/RecordPage';
import {useRecordForm} from '../components/useRecordForm';

function Fields({record}: {record: Department | null}): ReactElement {
  const {t} = useTranslation();
  const options = useAppSelector(selectSubCompanyOptions);
  const subCompanies = useAppSelector(selectSubCompaniesById);
  const form = useRecordForm({
    collection: departments,
    record,
    schema: newDepartment,
    blank: {name: '', subCompanyId: useAppSelector(selectOnlySubCompanyId)},
  });
  return (
    <RecordPage
      form={form}
      name={record?.name}
      deleting={t('admin.departments.deleting')}>
      <Card>
        <TextField
          label={t('admin.name')}
          autoFocus={!record}
          onSubmitEditing={form.save}
          {...form.field('name')}
        />
        {record ? (
          <Field label={t('admin.subCompanies.one')}>
            <Text>{subCompanies.get(record.subCompanyId)?.name}</Text>
          </Field>
        ) : (
          <Select
            label={t('admin.subCompanies.one')}
            options={options}
            {...form.field('subCompanyId')}
          />
        )}
      </Card>
    </RecordPage>
  );
}

export function DepartmentForm(): ReactElement {
  return (
    <RecordLoader collection={departments}>
      {(record) => <Fields record={record} />}
    </RecordLoader>
  );
}
