import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 100;

/** Stops listening, and gives the requests under way `limitMs` to finish. */
export async function drain(server: FastifyInstance, limitMs: number) {
  const http = server.server;
  // Node closes only the connections that are idle now; the rest would stay alive.
  const reaper = setInterval(() => http.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => http.closeAllConnections(), limitMs);
  await server.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}
