import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {runProgram} from '../../server/test/support/program.js';

const SHIPPED = new URL('../../deploy/nginx.conf', import.meta.url);
const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** A real nginx on deploy/nginx.conf, with only its name, ports and paths changed. It logs all that it can. */
export async function startNginx({host, httpPort, httpsPort, serverUrl}) {
  const folder = await mkdtemp(join(tmpdir(), 'reception-nginx-'));
  await promisify(execFile)(
    'openssl',
    `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=${host} -keyout privkey.pem -out fullchain.pem`.split(
      ' ',
    ),
    {cwd: folder},
  );
  const site = (await readFile(SHIPPED, 'utf8'))
    .replaceAll(/listen \[::].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${httpPort}`)
    .replace('listen 443', `listen 127.0.0.1:${httpsPort}`)
    .replace('server 127.0.0.1:8080', `server ${new URL(serverUrl).host}`)
    .replaceAll('reception.example.com', host)
    .replaceAll('/etc/ssl/reception', folder)
    .replace('/var/log/nginx/error.log', 'stderr');
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off;
    master_process off;
    pid nginx.pid;
    error_log stderr notice;
    events {}
    http {
      access_log access.log;
      ${TEMPORARY.map((kind) => `${kind}_temp_path ${kind};`).join('\n')}
      ${site}
    }`,
  );

  const nginx = runProgram('nginx', [
    '-p',
    folder,
    '-c',
    'nginx.conf',
    '-e',
    'stderr',
  ]);
  // Its first notice comes once it listens.
  await nginx.said(/\[notice]/);
  return {
    logs: async () =>
      nginx.output() + (await readFile(join(folder, 'access.log'), 'utf8')),
    async stop() {
      await nginx.stop();
      await rm(folder, {recursive: true});
    },
  };
}
