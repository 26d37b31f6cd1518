import {startPostgres} from './postgres.js';

export default async function shareOneServer(project) {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.remove;
}
