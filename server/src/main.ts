#!/usr/bin/env node
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {program} from 'commander';
import pickBy from 'lodash/pickBy';
import {backUpCommand, restoreCommand} from './cli/backup';
import {GETTING_STARTED} from './cli/help';
import {resetPassword} from './cli/resetPassword';
import {serve} from './cli/serve';
import {UsageError} from './lib/apiError';
import {readSettings, type Settings} from './lib/settings';
import {VERSION} from './lib/version';

interface ServeOptions {
  demo?: boolean;
  host?: string;
  port?: string;
}

function settings({demo, host, port}: ServeOptions = {}): Settings {
  // TextDecoder drops the mark that Notepad puts before the first line.
  const file =
    existsSync('.env') &&
    parseEnv(new TextDecoder().decode(readFileSync('.env')));
  const environment: NodeJS.ProcessEnv = {...file, ...process.env};
  const {RECEPTION_HOST, RECEPTION_PORT} = environment;
  return readSettings({
    // The demo must reach neither a real database nor a real gateway.
    ...(demo ? {RECEPTION_HOST, RECEPTION_PORT} : environment),
    ...pickBy({RECEPTION_HOST: host, RECEPTION_PORT: port}),
  });
}

program
  .name('reception')
  .description(
    'Office Reception: a self-hosted visitor kiosk with staff notices and quick replies',
  )
  .version(VERSION)
  .addHelpText('after', GETTING_STARTED);

program
  .command('serve')
  .description('run the server and its web app')
  .option('--demo', 'a sample company, in memory')
  .option('--host <address>', 'the address to listen on')
  .option('--port <number>', 'the port to listen on')
  .action((options: ServeOptions) =>
    serve(settings(options), Boolean(options.demo)),
  );

program
  .command('backup <file>')
  .description('write everything to one file; the server may be running')
  .action((file: string) => backUpCommand(settings(), file));

program
  .command('restore <file>')
  .description('load a backup; stop the server first')
  .option('--force', 'replace the data that is there')
  .action((file: string, {force}: {force?: boolean}) =>
    restoreCommand(settings(), file, Boolean(force)),
  );

program
  .command('reset-password <email>')
  .description('print a link that sets a new password')
  .action((email: string) => resetPassword(settings(), email));

try {
  await program.parseAsync();
} catch (error) {
  // The system's and PostgreSQL's errors, such as a port in use, explain themselves too.
  if (
    error instanceof UsageError ||
    (error instanceof Error && 'code' in error)
  ) {
    program.error(
      error.message || String((error as NodeJS.ErrnoException).code),
    );
  }
  throw error;
}
