import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { SECOND_MS } from '../clock.ts';
import { notFound } from './HttpError.ts';
import { loggingOptions, type LogOptions } from './logging.ts';
import { sendConnectionError, sendError } from './sendError.ts';

// The largest honest body is an identity token of a few kilobytes.
const BODY_LIMIT_BYTES = 16 * 1024;

export interface HttpOptions {
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: false | string[];
  /** Silent unless given. */
  log?: LogOptions;
}

// Built once: @fastify/helmet would build it again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
});

/** Fastify with what all routes share: limits, validation, errors, headers and logs. */
export function createFastify({
  trustProxy,
  log,
}: HttpOptions): FastifyInstance {
  const server = fastify({
    ...loggingOptions(log),
    trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND_MS,
    // A request that arrives while the server drains is answered like any other.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  });
  // Otherwise a client that always sends a Content-Type is refused for an empty body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.setValidatorCompiler(validatorCompiler);
  // The compiler holds answers to their schemas; checking each again is slow.
  server.setSerializerCompiler(() => answer => JSON.stringify(answer));
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw notFound('route');
  });
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  return server;
}
