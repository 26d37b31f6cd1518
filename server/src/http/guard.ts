import type {Callers} from '@reception/core/api/endpoint';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {identify, type Caller} from '../access/caller';
import {mayCall} from '../access/policy';
import {ApiError} from '../lib/apiError';
import type {Services} from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    callers?: Callers;
  }
  interface FastifyRequest {
    caller: Caller | null;
    accessChangesSeen: number;
  }
}

/** The route options of a page or file that needs no token. */
export const OPEN_TO_ANYONE = {
  config: {callers: 'anyone'},
  schema: {hide: true},
} as const;

/** A route is closed unless it says who may call it. The check comes before the body is read. */
export function guardRoutes(
  app: FastifyInstance,
  {database, clock, hub}: Services,
): void {
  async function admit(request: FastifyRequest): Promise<void> {
    const {callers} = request.routeOptions.config;
    if (callers === 'anyone' || request.is404) {
      return;
    }
    request.accessChangesSeen = hub.accessChanges;
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const caller = token && (await identify(database.db, token, clock.now()));
    if (!caller) {
      throw new ApiError('unauthenticated', {
        message: 'No valid token was given.',
      });
    }
    if (!callers || !mayCall(caller, callers)) {
      throw new ApiError('forbidden');
    }
    request.caller = caller;
  }

  app.decorateRequest('caller', null);
  app.decorateRequest('accessChangesSeen', 0);
  app.addHook('onRequest', admit);
  // A body can be held back until after its sender has lost the right to send it.
  app.addHook('preHandler', async (request) => {
    if (request.accessChangesSeen !== hub.accessChanges) {
      await admit(request);
    }
  });
}
