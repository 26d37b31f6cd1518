import {once} from 'node:events';
import type {ServerResponse} from 'node:http';
import {setTimeout as delay} from 'node:timers/promises';
import {SECOND_MS} from '@reception/core/time/durations';
import type {FastifyInstance} from 'fastify';

const GRACE_MS = 10 * SECOND_MS;

/**
 * On closing, waits for the requests under way and then ends every connection.
 * Node alone would wait a minute for one that a browser opened ahead of need.
 */
export function drainOnClose(app: FastifyInstance): void {
  const underWay = new Set<ServerResponse>();
  app.server.on('request', (_request, response: ServerResponse) => {
    underWay.add(response);
    response.once('close', () => underWay.delete(response));
  });
  app.addHook('preClose', async () => {
    const answered = Promise.allSettled(
      [...underWay].map((response) => once(response, 'close')),
    );
    void Promise.race([answered, delay(GRACE_MS, null, {ref: false})])
      // By the next turn the server has stopped listening, so no connection comes after.
      .then(() => setImmediate(() => app.server.closeAllConnections()));
  });
}
