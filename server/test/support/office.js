import {inject, onTestFinished} from 'vitest';
import {runBuiltOffice} from './builtServer.js';
import {runOffice} from './inProcess.js';
import {createDatabase} from './postgres.js';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

/** The settings for an empty database of the kind that this run tests. */
export async function databaseEnv() {
  return onPostgres ? createDatabase(inject('postgresUrl')) : {};
}

const forThisTest = (run) => async (options) => {
  const office = await run({
    ...options,
    env: {...(await databaseEnv()), ...options?.env},
  });
  onTestFinished(office.remove);
  return office;
};

export const startOffice = forThisTest(runOffice);
export const startBuiltOffice = forThisTest(runBuiltOffice);
