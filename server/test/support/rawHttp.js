import {once} from 'node:events';
import {connect} from 'node:net';
import {onTestFinished} from 'vitest';

/** A request whose body is yet to be written. `answer` is all that the server says before it hangs up. */
export async function beginRequest(url, line, headers) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  onTestFinished(() => socket.destroy());
  let received = '';
  socket.on('data', (data) => (received += data));
  socket.on('error', () => {});
  const answer = new Promise((resolve) =>
    socket.once('close', () => resolve(received)),
  );
  await once(socket, 'connect');
  const fields = Object.entries({host: 'localhost', ...headers}).map(
    ([name, value]) => `${name}: ${value}`,
  );
  socket.write([`${line} HTTP/1.1`, ...fields, '', ''].join('\r\n'));
  return {socket, answer};
}

export const jsonHeaders = ({token}, body) => ({
  authorization: `Bearer ${token}`,
  'content-type': 'application/json',
  'content-length': body.length,
});
