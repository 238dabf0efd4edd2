import { STATUS_CODES } from 'node:http';
import { toFieldFault } from '@cheap-eats/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseAwayError } from '../database/DatabaseAwayError.ts';
import {
  HttpError,
  invalidFields,
  TooManyRequestsError,
  UnavailableError,
} from './HttpError.ts';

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
    const phrase = STATUS_CODES[statusCode] ?? 'Bad Request';
    const code = phrase.toLowerCase().replaceAll(' ', '_');
    return new HttpError(statusCode, code, error.message);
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
