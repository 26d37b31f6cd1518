import {Migrator, type Migration} from 'kysely';
import {UsageError} from '../lib/apiError';
import type {Db} from './database';
import {firstRelease} from './migrations/0001';

// A released migration never changes: add the next one.
const MIGRATIONS: Record<string, Migration> = {'0001': firstRelease};

export async function migrate(db: Db): Promise<void> {
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (
    error instanceof Error &&
    /executed migration .+ is missing/.test(error.message)
  ) {
    throw new UsageError(
      'This data was written by a newer release of Office Reception. Upgrade to open it.',
    );
  }
  if (error) {
    throw error;
  }
}
