import {canBeRevealed} from '@reception/core/directory/kioskSearch';
import {fullName} from '@reception/core/text/names';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Select} from 'components/Select';
import {Switch} from 'components/Switch';
import {loadDepartmentsOf} from 'store/admin/requests';
import {selectOffice, selectSubCompanyOptions} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {FieldRow} from '../components/FieldRow';
import {useAnswer} from '../components/useAnswer';
import type {PersonForm} from './personSchema';

interface Props {
  form: PersonForm;
  isNew: boolean;
}

/** Where, and whether, visitors find a person. */
export function PlaceCard({form, isNew}: Props): ReactElement {
  const {t} = useTranslation();
  const {hiddenMinChars} = useAppSelector(selectOffice).organisation;
  const subCompanies = useAppSelector(selectSubCompanyOptions);
  const {subCompanyId = null, role, hidden, firstName, lastName} = form.values;
  const departments = useAnswer(loadDepartmentsOf, subCompanyId);

  const subCompany = form.field('subCompanyId');
  const department = form.field('departmentId');
  const none = {value: null, label: t('admin.none')};
  const cannotBeFound =
    hidden &&
    Boolean(firstName && lastName) &&
    !canBeRevealed(fullName(form.values), hiddenMinChars);

  return (
    <Card title={t('admin.staff.onKiosk')}>
      <FieldRow>
        <Select
          label={t('admin.subCompanies.one')}
          hint={subCompanyId || isNew ? undefined : t('admin.staff.onNoKiosk')}
          options={
            role === 'admin' && !isNew ? [none, ...subCompanies] : subCompanies
          }
          {...subCompany}
          onChange={(chosen) => {
            if (chosen !== subCompanyId) {
              subCompany.onChange(chosen);
              department.onChange(null);
            }
          }}
        />
        <Select
          label={t('admin.departments.one')}
          options={[
            none,
            ...(departments.value ?? []).map(({id, name}) => ({
              value: id,
              label: name,
            })),
          ]}
          {...department}
        />
      </FieldRow>
      {departments.error ? (
        <Banner
          tone="danger"
          message={departments.error}
          action={{label: t('common.retry'), onPress: departments.reload}}
        />
      ) : null}
      <Switch
        label={t('admin.staff.hidden')}
        hint={t('admin.staff.hiddenHint', {count: hiddenMinChars})}
        {...form.field('hidden')}
      />
      {cannotBeFound && (
        <Banner
          message={t('admin.staff.nameTooShort', {min: hiddenMinChars})}
        />
      )}
    </Card>
  );
}
