import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { SECOND_MS } from '../clock.ts';
import { compressLongText } from './compressLongText.ts';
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

// No answer is a page, so these few do all that a browser needs.
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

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
  server.addHook('onRequest', (_, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  server.addHook('onSend', compressLongText);
  return server;
}
