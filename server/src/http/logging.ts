import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { errorCode } from '../errorCode.ts';

export interface LogOptions {
  level: string;
  /** Standard output unless given. */
  stream?: { write(line: string): void };
}

/** The route's pattern names no city, restaurant or meal. The IP address is left out. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
});

/**
 * Other systems quote what they refuse: SMTP the address, PostgreSQL the row.
 * So an error is logged by its kind, code and place, never by its words.
 */
const describeError = (error: Error) => ({
  type: error.constructor.name,
  message: errorCode(error) ?? error.name,
  stack: (error.stack?.match(/^ {4}at .*/gm) ?? []).join('\n'),
});

class OneLineForEachRequest extends LogController {
  override incomingRequest() {}

  override requestCompleted(
    _: unknown,
    req: FastifyRequest,
    res: FastifyReply,
  ) {
    req.log.info({ req, res, ms: Math.round(res.elapsedTime) });
  }
}

export const loggingOptions = (log?: LogOptions) =>
  ({
    logController: new OneLineForEachRequest(),
    logger: log && {
      ...log,
      serializers: { req: describeRequest, err: describeError },
    },
  }) satisfies FastifyServerOptions;
