import type {Migration} from 'kysely';
import {createAccountTables} from './accounts';
import {createOrganisationTables} from './organisation';
import {createParkingTables} from './parking';
import {createStaffTables} from './staff';
import {createVisitTables} from './visits';

export const firstRelease: Migration = {
  async up(db) {
    await createOrganisationTables(db);
    await createStaffTables(db);
    await createAccountTables(db);
    await createVisitTables(db);
    await createParkingTables(db);
  },
};
