import {departmentApi} from '@reception/core/api/departments';
import {kioskApi} from '@reception/core/api/kiosks';
import {staffApi} from '@reception/core/api/staff';
import {subCompanyApi} from '@reception/core/api/subCompanies';
import {createCollection} from './createCollection';

export const subCompanies = createCollection(
  'adminSubCompanies',
  subCompanyApi,
);
export const departments = createCollection('adminDepartments', departmentApi);
export const people = createCollection('adminPeople', staffApi);
export const kiosks = createCollection('adminKiosks', kioskApi);

/** The sub-companies again, with a search of their own. */
export const brandings = createCollection('adminBrandings', subCompanyApi);
