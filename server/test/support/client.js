import {once} from 'node:events';
import WebSocket from 'ws';

/** An open `/ws` socket that keeps every event it gets. */
export async function openSocket(url, token, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const events = [];
  const send = (message) => socket.send(JSON.stringify(message));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  socket.on('error', () => {});
  socket.on('message', (data) => events.push(JSON.parse(data)));

  /** The data of the first such event, whether it has come or is yet to. */
  async function event(type, matches = () => true) {
    for (;;) {
      const found = events.find(
        (each) => each.type === type && matches(each.data),
      );
      if (found) {
        return found.data;
      }
      if (socket.readyState === WebSocket.CLOSED) {
        throw new Error(`Closed with ${await closed} before ${type}`);
      }
      await Promise.race([once(socket, 'message'), closed]);
    }
  }

  await once(socket, 'open');
  send({type: 'auth', token});
  await event('ready');
  return {socket, events, event, send, closed, close: () => socket.terminate()};
}

/**
 * `call` gives `{status, body, headers}`; `get`, `post` and the rest give the body, and throw on a failure.
 * A Buffer goes as a file, URLSearchParams as a form. With a refresh token, a 401 is refreshed once.
 */
export function createClient(url, {token, accessToken, refreshToken} = {}) {
  async function send(method, path, body) {
    const isJson =
      body !== undefined &&
      !Buffer.isBuffer(body) &&
      !(body instanceof URLSearchParams);
    const response = await fetch(new URL(path, url), {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(client.token && {authorization: `Bearer ${client.token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...(Buffer.isBuffer(body) && {
          'content-type': 'application/octet-stream',
        }),
      },
    });
    const {status, headers} = response;
    const text = await response.text();
    return {
      status,
      headers,
      body:
        text && headers.get('content-type')?.includes('json')
          ? JSON.parse(text)
          : text,
    };
  }

  async function call(method, path, body) {
    const response = await send(method, path, body);
    if (response.status !== 401 || !client.refreshToken) {
      return response;
    }
    const renewed = await send('POST', '/auth/refresh', {
      refreshToken: client.refreshToken,
    });
    if (renewed.status !== 200) {
      return response;
    }
    client.token = renewed.body.accessToken;
    client.refreshToken = renewed.body.refreshToken;
    return send(method, path, body);
  }

  const succeed = (method) => async (path, body) => {
    const response = await call(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  const client = {
    token: token ?? accessToken,
    refreshToken,
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    connect: (options) => openSocket(url, client.token, options),
  };
  return client;
}
