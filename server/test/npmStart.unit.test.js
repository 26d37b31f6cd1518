import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect, test} from 'vitest';

test('npm start hands its options to the server, which drains when npm is stopped', async () => {
  const npm = spawn('npm', ['start', '--', '--demo', '--port', '0']);
  // The pipes close only when the server, which shares them, has ended too.
  const closed = once(npm, 'close');
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) {
    stream.on('data', (text) => (output += text));
  }

  try {
    await expect
      .poll(() => output, {timeout: 50_000})
      .toContain('The demo is running');
  } finally {
    npm.kill('SIGTERM');
    await closed;
  }

  expect(output).toContain('"msg":"Stopping"');
});
