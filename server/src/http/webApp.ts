import fastifyStatic from '@fastify/static';
import {DAY_MS} from '@reception/core/time/durations';
import type {FastifyInstance} from 'fastify';
import {OPEN_TO_ANYONE} from './guard';

const HASHED_FILE = {immutable: true, maxAge: 365 * DAY_MS};

export async function serveWebApp(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, {root, serve: false, preCompressed: true});
  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, OPEN_TO_ANYONE, (_request, reply) =>
      reply.sendFile('index.html'),
    );
  }
  app.get<{Params: {'*': string}}>('/*', OPEN_TO_ANYONE, (request, reply) => {
    const file = request.params['*'];
    return reply.sendFile(file, file.startsWith('assets/') ? HASHED_FILE : {});
  });
}
