import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { toFieldFault } from '@cheap-eats/domain';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { DatabaseAwayError } from '../database/DatabaseAwayError.ts';
import {
  HttpError,
  invalidFields,
  TooManyRequestsError,
  UnavailableError,
} from './HttpError.ts';

/** Coded by its status's name, such as payload_too_large. */
function plainRefusal(status: number, message: string) {
  const name = STATUS_CODES[status] ?? 'Bad Request';
  return new HttpError(
    status,
    name.toLowerCase().replaceAll(' ', '_'),
    message,
  );
}

function toHttpError(error: FastifyError): HttpError {
  const { validation, validationContext = 'body', statusCode = 500 } = error;
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof DatabaseAwayError) {
    const message = 'The database is away. Try again shortly.';
    return new UnavailableError('database_unavailable', message, error.cause);
  }
  if (validation) {
    const faults = validation.map(issue => [
      issue.instancePath.split('/')[1] || validationContext,
      toFieldFault(issue.message),
    ]);
    return invalidFields(Object.fromEntries(faults));
  }
  // Fastify's own refusals: broken JSON, a body too large, and the like.
  if (statusCode < 500) {
    return plainRefusal(statusCode, error.message);
  }
  return new HttpError(500, 'internal_error', 'The server failed.');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = toHttpError(error);
  if (refusal instanceof TooManyRequestsError) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  } else if (refusal instanceof UnavailableError) {
    request.log.warn({ err: refusal.cause }, refusal.message);
  } else if (refusal.status >= 500) {
    request.log.error({ err: error }, refusal.message);
  }
  const { status, code, message, fields } = refusal;
  return reply
    .status(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, fields });
}

const STATUS_BY_CONNECTION_ERROR: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** Answers what Node could not read as a request, so there is no reply to use. */
export function sendConnectionError(error: ConnectionError, socket: Socket) {
  const status = STATUS_BY_CONNECTION_ERROR[error.code] ?? 400;
  const { code, message } = plainRefusal(status, error.message);
  const body = JSON.stringify({ code, message });
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) {
    socket.write([...lines, '', body].join('\r\n'));
  }
  socket.destroy();
}
