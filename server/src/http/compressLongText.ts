import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { onSendHookHandler } from 'fastify';

// About what TCP sends without waiting for a reply; a shorter text gains no time.
const MIN_LENGTH = 12_000;

/** For long lists of saves and meals. Published files come compressed, as bytes. */
export const compressLongText: onSendHookHandler = (
  request,
  reply,
  text,
  done,
) => {
  if (typeof text !== 'string' || text.length < MIN_LENGTH) {
    return done();
  }
  reply.header('vary', 'accept-encoding');
  if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) {
    return done();
  }
  reply.header('content-encoding', 'gzip');
  gzip(text, (error, bytes) => (error ? done(error) : done(null, bytes)));
};
