import websocket from '@fastify/websocket';
import {
  CLOSE_UNAUTHENTICATED,
  clientMessage,
  type ClientMessage,
} from '@reception/core/api/events';
import {SECOND_MS} from '@reception/core/time/durations';
import type {FastifyInstance} from 'fastify';
import attempt from 'lodash/attempt';
import type {RawData, WebSocket} from 'ws';
import {identify, type Caller} from '../access/caller';
import {OPEN_TO_ANYONE} from '../http/guard';
import type {Services} from '../services';
import {CLOSE_RECONNECT} from './hub';

export const MAX_MESSAGE_BYTES = 4096;
export const AUTH_WITHIN_MS = 5 * SECOND_MS;
export const HEARTBEAT_MS = 30 * SECOND_MS;
const CLOSE_BAD_MESSAGE = 1008;
const PONG = JSON.stringify({type: 'pong'});

declare module '../database/bus' {
  interface Events {
    /** A device of this process says that it showed a notice. */
    'notice.acknowledged': {staffId: string; visitId: string};
  }
}

function parse(data: RawData): ClientMessage | undefined {
  return clientMessage.safeParse(attempt(JSON.parse, String(data))).data;
}

async function admit(
  {database, clock, hub}: Services,
  socket: WebSocket,
  token: string,
): Promise<Caller | null> {
  let caller: Caller | null;
  let changesBefore: number;
  do {
    changesBefore = hub.accessChanges;
    caller = await identify(database.db, token, clock.now());
  } while (changesBefore !== hub.accessChanges);

  if (!caller || socket.readyState !== socket.OPEN) {
    socket.close(CLOSE_UNAUTHENTICATED);
    return null;
  }
  await (caller.kind === 'kiosk'
    ? hub.kiosks.join({socket, caller})
    : hub.staff.join({socket, caller}));
  return caller;
}

function converse(services: Services, socket: WebSocket): void {
  const {clock, database, log} = services;
  const stopWaiting = clock.after(AUTH_WITHIN_MS, () => socket.terminate());
  let admission: Promise<Caller | null> | undefined;

  async function hear(message: ClientMessage | undefined): Promise<void> {
    if (message?.type === 'auth' && !admission) {
      stopWaiting();
      admission = admit(services, socket, message.token);
    }
    const caller = await admission;
    if (!message || !admission) {
      socket.close(CLOSE_BAD_MESSAGE);
    } else if (message.type === 'ping') {
      socket.send(PONG);
    } else if (message.type === 'notice.seen' && caller?.kind === 'staff') {
      const data = {staffId: caller.id, visitId: message.data.visitId};
      database.bus.emit({name: 'notice.acknowledged', data});
    }
  }

  socket.once('close', stopWaiting);
  socket.on('message', (data) =>
    hear(parse(data)).catch((err: unknown) => {
      log.error({err}, 'A socket could not be served');
      socket.close(CLOSE_RECONNECT);
    }),
  );
}

/** Drops the sockets that did not answer the previous ping. */
function dropSilentSockets(app: FastifyInstance, {clock}: Services): void {
  const owingPong = new WeakSet<WebSocket>();
  let cancel = clock.after(HEARTBEAT_MS, beat);

  function beat(): void {
    for (const socket of app.websocketServer.clients) {
      if (owingPong.has(socket)) {
        socket.terminate();
      } else {
        owingPong.add(socket);
        socket.once('pong', () => owingPong.delete(socket));
        socket.ping();
      }
    }
    cancel = clock.after(HEARTBEAT_MS, beat);
  }
  app.addHook('onClose', async () => cancel());
}

export async function socketRoute(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  await app.register(websocket, {
    options: {maxPayload: MAX_MESSAGE_BYTES},
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      app.websocketServer.clients.forEach((socket) => socket.terminate());
    },
  });
  app.get('/ws', {...OPEN_TO_ANYONE, websocket: true}, (socket) =>
    converse(services, socket),
  );
  dropSilentSockets(app, services);
}
