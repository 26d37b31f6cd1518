import {setTimeout as breathe} from 'node:timers/promises';
import {
  staffImportApi,
  type ImportReport,
} from '@reception/core/api/staffImport';
import type {FastifyInstance} from 'fastify';
import {lockOrganisation} from '../../database/serverState';
import {route} from '../../http/route';
import {readOrganisation} from '../../organisation/organisation';
import {requireSubCompanies} from '../../organisation/references';
import type {Services} from '../../services';
import {isCurrent, takeSnapshot} from './known';
import type {FilePerson} from './people';
import {planImport} from './plan';
import {readStaffFile} from './readStaffFile';
import {storeRows, toRows} from './store';

/** Long enough for a waiting notice to go all the way out between two steps. */
const BREATH_MS = 25;

/** Notices wait for a write, so all that can be is worked out before it. */
export async function importPeople(
  services: Services,
  people: FilePerson[],
  query: {subCompanyId: string; dryRun?: boolean},
): Promise<ImportReport> {
  const {db, write} = services.database;
  const snapshot = await takeSnapshot(db, query.subCompanyId);
  await breathe(BREATH_MS);
  const plan = planImport(people, snapshot);
  await breathe(BREATH_MS);
  if (query.dryRun) {
    return plan.report;
  }
  const rows = toRows(
    plan,
    snapshot,
    (await readOrganisation(db)).defaultLanguage,
  );
  await breathe(BREATH_MS);
  const stored = await write(async (tx) => {
    await lockOrganisation(tx);
    await requireSubCompanies(tx.db, 'subCompanyId', [query.subCompanyId]);
    const current = await isCurrent(tx.db, snapshot);
    if (current) {
      await storeRows(tx, rows);
    }
    return current;
  });
  await breathe(BREATH_MS);
  return stored ? plan.report : importPeople(services, people, query);
}

export function staffImportRoutes(
  app: FastifyInstance,
  services: Services,
): void {
  const {db} = services.database;
  route(app, staffImportApi.run, async ({query, file}) => {
    await requireSubCompanies(db, 'subCompanyId', [query.subCompanyId]);
    const {country} = await readOrganisation(db);
    return importPeople(
      services,
      await readStaffFile({bytes: file, country}),
      query,
    );
  });
}
