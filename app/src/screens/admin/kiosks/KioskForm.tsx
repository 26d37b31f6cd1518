import {kioskChange, type Kiosk} from '@reception/core/api/kiosks';
import union from 'lodash/union';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Choice} from 'components/Choice';
import {MultiSelect} from 'components/MultiSelect';
import {Select} from 'components/Select';
import {TextField} from 'components/TextField';
import {kiosks} from 'store/admin/collections';
import {
  selectOnlySubCompanyId,
  selectSubCompanyOptions,
} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {RecordLoader} from '../components/RecordLoader';
import {RecordPage} from '../components/RecordPage';
import {useRecordForm} from '../components/useRecordForm';
import {PairingCard} from './PairingCard';

const schema = kioskChange.required();

interface Props {
  record: Kiosk | null;
  children: ReactNode;
}

function Fields({record, children}: Props): ReactElement {
  const {t} = useTranslation();
  const options = useAppSelector(selectSubCompanyOptions);
  const onlySubCompanyId = useAppSelector(selectOnlySubCompanyId);
  const form = useRecordForm({
    collection: kiosks,
    record,
    schema,
    blank: {
      name: '',
      subCompanyIds: onlySubCompanyId ? [onlySubCompanyId] : [],
      outside: false,
      helpPhone: null,
    },
    openWhenAdded: true,
  });
  const shown = form.field('subCompanyIds');
  const place = form.values.outside ? 'outside' : 'inside';

  return (
    <RecordPage
      form={form}
      name={record?.name}
      deleting={t('admin.kiosks.deleting')}>
      {children}
      <Card>
        <TextField
          label={t('admin.name')}
          hint={t('admin.kiosks.nameHint')}
          autoFocus={!record}
          onSubmitEditing={form.save}
          {...form.field('name')}
        />
        <MultiSelect
          label={t('admin.subCompanies.title')}
          hint={t('admin.kiosks.subCompaniesHint')}
          options={options}
          {...shown}
        />
        {shown.value.length > 1 && (
          <Select
            label={t('admin.kiosks.brandedAs')}
            options={options.filter(({value}) => shown.value.includes(value))}
            value={shown.value[0]}
            onChange={(first) => shown.onChange(union([first], shown.value))}
          />
        )}
        <Choice
          label={t('admin.kiosks.place')}
          hint={t(`admin.kiosks.${place}Hint`)}
          options={[
            {value: false, label: t('admin.kiosks.inside')},
            {value: true, label: t('admin.kiosks.outside')},
          ]}
          {...form.field('outside')}
        />
        <TextField
          label={t('admin.kiosks.helpPhone')}
          hint={t('admin.kiosks.helpPhoneHint')}
          inputMode="tel"
          autoComplete="off"
          {...form.field('helpPhone')}
        />
      </Card>
    </RecordPage>
  );
}

export function KioskForm(): ReactElement {
  return (
    <RecordLoader collection={kiosks}>
      {(record, answer) => (
        <Fields record={record}>
          {record && answer && <PairingCard kiosk={record} answer={answer} />}
        </Fields>
      )}
    </RecordLoader>
  );
}
