import {existsSync, readdirSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const POSTGRES_HOME = '/usr/lib/postgresql';

// Debian keeps these servers off an ordinary user's PATH.
const FOLDERS = [
  ...(existsSync(POSTGRES_HOME) ? readdirSync(POSTGRES_HOME) : [])
    .reverse()
    .map((version) => join(POSTGRES_HOME, version, 'bin')),
  ...process.env.PATH.split(delimiter),
  '/usr/sbin',
  '/usr/lib/kannel/test',
];

export function programPath(name) {
  return FOLDERS.map((folder) => join(folder, name)).find(existsSync);
}

/** For `skipIf`: says which program a suite lacks. Under CI a missing one is a failure. */
export function lacks(...names) {
  const missing = names.filter((name) => !programPath(name)).join(', ');
  if (missing && process.env.CI === 'true') {
    throw new Error(`Not installed: ${missing}`);
  }
  if (missing) {
    console.warn(`Skipping the tests that need ${missing}: not installed.`);
  }
  return Boolean(missing);
}
