import type { FastifyInstance } from 'fastify';
import { errorCode } from '../errorCode.ts';
import { OperatorError } from '../OperatorError.ts';

/** Gives the server's address. Port 0 takes any free one. */
export async function listen(
  server: FastifyInstance,
  host: string,
  port: number,
): Promise<string> {
  await server.ready();
  try {
    return await server.listen({ host, port });
  } catch (error) {
    const code = errorCode(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}). Correct HOST or PORT.`,
    );
  }
}
