import type { FastifyError, FastifyInstance } from 'fastify';
import type { Clock } from '../../clock.ts';
import type { Db } from '../../database/tables.ts';
import { callerOf, requireUserId, type Caller } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the plugins that call `requireSession`. */
    caller: Caller;
  }
}

export interface SignedInOptions {
  db: Db;
  clock: Clock;
}

/** Gives every route of a plugin its `request.caller`, which its queries confirm. */
export function requireSession(
  server: FastifyInstance,
  { db, clock }: SignedInOptions,
) {
  server.decorateRequest('caller');
  server.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  server.addHook('onRequest', (request, reply, done) => {
    request.caller = callerOf(request, clock);
    reply.header('cache-control', 'no-store');
    done();
  });
  // Invalid input never reaches a query, yet an ended session must still hear 401.
  server.setErrorHandler<FastifyError>(async (error, request) => {
    if (error.validation) {
      await requireUserId(db, request.caller);
    }
    throw error;
  });
}
