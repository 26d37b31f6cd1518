import {once} from 'node:events';
import {MINUTE_MS} from '@reception/core/time/durations';
import {expect, test} from 'vitest';
import {startOffice} from '../support/office.js';
import {beginRequest, jsonHeaders} from '../support/rawHttp.js';

const KB = 1024;
const MB = 1024 * KB;

test.each([
  ['POST /sub-companies', 64 * KB],
  ['POST /r/link', 64 * KB],
  ['POST /staff/import?subCompanyId=any', 10 * MB],
  ['POST /images?kind=photo', 15 * MB],
])(
  '%s refuses more than %i bytes without waiting for them',
  async (line, limit) => {
    const {url, admin} = await startOffice();
    const {answer} = await beginRequest(
      url,
      line,
      jsonHeaders(admin, {length: limit + 1}),
    );
    expect(await answer).toMatch(
      new RegExp(`^HTTP/1.1 413.*"too_large".*${limit} bytes`, 's'),
    );
  },
);

test('a body of the full size is taken', async () => {
  const {url, admin} = await startOffice();
  const body = '{"name": "Big"}'.padEnd(64 * KB);
  const {socket, answer} = await beginRequest(url, 'POST /sub-companies', {
    ...jsonHeaders(admin, body),
    connection: 'close',
  });
  socket.write(body);
  expect(await answer).toMatch(/^HTTP\/1.1 200/);
});

test('a body that gives no length is cut off at the limit', async () => {
  const {socket, answer} = await beginRequest(
    (await startOffice()).url,
    'POST /auth/login',
    {
      'content-type': 'application/json',
      'transfer-encoding': 'chunked',
    },
  );
  socket.write(`${(65 * KB).toString(16)}\r\n${' '.repeat(65 * KB)}\r\n`);
  expect(await answer).toMatch(/^HTTP\/1.1 413/);
});

test("a stranger's upload is refused before it is read", async () => {
  const {socket} = await beginRequest(
    (await startOffice()).url,
    'POST /images?kind=photo',
    {'content-length': 15 * MB},
  );
  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 401/);
});

test('headers are limited to 16 kB', async () => {
  const {answer} = await beginRequest(
    (await startOffice()).url,
    'GET /health',
    {cookie: 'x'.repeat(17 * KB)},
  );
  expect(await answer).toMatch(/^HTTP\/1.1 413.*"too_large"/s);
});

test('JSON sent as a form is refused, not taken for an empty change', async () => {
  const {admin} = await startOffice();
  const {body} = await admin.call(
    'PATCH',
    '/organisation',
    new URLSearchParams('{"name":"New"}'),
  );
  expect(body.error.message).toContain('application/json');
});

test('a client that stalls is cut off', async () => {
  const {url, admin, server} = await startOffice();
  const http = server.app.server;
  expect([http.headersTimeout, http.requestTimeout, http.timeout]).toEqual([
    MINUTE_MS,
    2 * MINUTE_MS,
    3 * MINUTE_MS,
  ]);
  // Node keeps these on the real clock.
  http.timeout = 50;
  const {answer} = await beginRequest(
    url,
    'POST /sub-companies',
    jsonHeaders(admin, '{}'),
  );
  expect(await answer).toBe('');
});

test('a stopping server finishes a request, and does not keep its connection alive', async () => {
  const office = await startOffice();
  const http = office.server.app.server;
  const body = '{"name": "Late"}';
  const arrived = once(http, 'request');
  const {socket, answer} = await beginRequest(
    office.url,
    'POST /sub-companies',
    jsonHeaders(office.admin, body),
  );
  await arrived;
  const stopped = office.stop();
  await expect.poll(() => http.listening).toBe(false);
  socket.write(body);
  expect(await answer).toMatch(/^HTTP\/1.1 200/);
  await stopped;
});
