// A backup is a SQLite database of the office with one table more, which holds the secret.
import {mkdtemp, rm} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {UsageError} from '../lib/apiError';

function withFile<Result>(
  path: string,
  use: (file: Sqlite.Database) => Result,
  readonly = false,
): Result {
  const file = new Sqlite(path, {fileMustExist: true, readonly});
  try {
    return use(file);
  } finally {
    file.close();
  }
}

/** Runs the work with a file name in a private folder, which is removed afterwards. */
export async function withScratchFile<Result>(
  parent: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(parent, '.reception-'));
  try {
    return await work(join(folder, 'scratch.sqlite'));
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
}

export function seal(path: string, secret: string): void {
  withFile(path, (file) => {
    file.pragma('journal_mode = delete');
    file.exec('create table backup (secret text not null)');
    file.prepare('insert into backup values (?)').run(secret);
  });
}

/** Turns a copy of a backup into a plain database again. */
export function unseal(path: string): void {
  withFile(path, (file) => file.exec('drop table backup'));
}

/** Throws unless the file is a whole backup. */
export function checkedSecretOf(path: string): string {
  let problem: unknown;
  try {
    const {secret, verdict} = withFile(
      path,
      (file) => ({
        secret: String(file.prepare('select secret from backup').pluck().get()),
        verdict: file.pragma('quick_check', {simple: true}),
      }),
      true,
    );
    if (verdict === 'ok') {
      return secret;
    }
    problem = verdict;
  } catch (error) {
    problem = (error as Error).message;
  }
  throw new UsageError(
    `${path} is not a whole Office Reception backup (${problem}).`,
  );
}
