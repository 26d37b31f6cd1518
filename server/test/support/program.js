import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {stripVTControlCharacters} from 'node:util';
import {programPath} from './installed.js';

/** Runs an installed program. `said(pattern)` waits for that in its output, and rejects if it exits first. */
export function runProgram(name, args, options) {
  const child = spawn(programPath(name), args, options);
  const exited = once(child, 'close');
  const watchers = new Set();
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => {
      printed += stripVTControlCharacters(chunk);
      watchers.forEach((watch) => watch());
    });
  }
  return {
    output: () => printed,
    type: (line) => child.stdin.write(`${line}\n`),
    said: (pattern) =>
      new Promise((resolve, reject) => {
        const watch = () => {
          if (pattern.test(printed)) {
            watchers.delete(watch);
            resolve();
          }
        };
        watchers.add(watch);
        watch();
        exited.then(() => reject(new Error(`${name} exited:\n${printed}`)));
      }),
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** For programs that cannot be given port 0. */
export async function freePorts(count) {
  const servers = Array.from({length: count}, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
