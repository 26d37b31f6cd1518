import {existsSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import type {Logger} from 'pino';
import {UsageError} from '../lib/apiError';
import type {Settings} from '../lib/settings';
import type {Database} from './database';
import {openSqlite} from './sqlite';

export function sqlitePath({dataDir}: Settings): string {
  return join(dataDir, 'reception.sqlite');
}

export function databaseSetting({databaseUrl}: Settings): string {
  return databaseUrl ? 'RECEPTION_DATABASE_URL' : 'RECEPTION_DATA_DIR';
}

export async function openDatabase(
  settings: Settings,
  log: Logger,
): Promise<Database> {
  if (settings.databaseUrl) {
    const {openPostgres} = await import('./postgres');
    return openPostgres(settings.databaseUrl, log);
  }
  mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  return openSqlite(sqlitePath(settings), log);
}

/** For commands that must not take a wrong data folder for an empty office. */
export async function openExistingDatabase(
  settings: Settings,
  log: Logger,
): Promise<Database> {
  if (!settings.databaseUrl && !existsSync(sqlitePath(settings))) {
    throw new UsageError(
      `There is no database in ${settings.dataDir}. Check RECEPTION_DATA_DIR.`,
    );
  }
  return openDatabase(settings, log);
}
