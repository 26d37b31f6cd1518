import {sql, type Kysely} from 'kysely';

/** Runs a script one statement at a time, as both drivers need. */
export async function runScript(
  db: Kysely<unknown>,
  script: string,
): Promise<void> {
  for (const statement of script.split(';').filter((part) => part.trim())) {
    await sql.raw(statement).execute(db);
  }
}
