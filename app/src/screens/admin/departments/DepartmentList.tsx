import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {departments} from 'store/admin/collections';
import {selectSubCompaniesById} from 'store/admin/selectors';
import {useAppSelector} from 'store/hooks';
import {RecordList} from '../components/RecordList';
import {SubCompanyGate} from '../components/SubCompanyGate';

export function DepartmentList(): ReactElement {
  const {t} = useTranslation();
  const subCompanies = useAppSelector(selectSubCompaniesById);
  return (
    <SubCompanyGate>
      <RecordList
        collection={departments}
        addLabel={t('admin.departments.add')}
        empty={{
          icon: 'sitemap-outline',
          title: t('admin.departments.none'),
          hint: t('admin.departments.about'),
        }}
        row={({name, subCompanyId}) => ({
          title: name,
          avatar: {name, icon: 'sitemap-outline'},
          detail: subCompanies.get(subCompanyId)?.name,
        })}
      />
    </SubCompanyGate>
  );
}
