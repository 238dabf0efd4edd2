import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './server.ts';

export const NOON = Date.parse('2027-01-20T12:00:00+09:00');

/** One server for a Vitest file. Each test starts at NOON with no limit used up. */
export async function serveThisFile(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  beforeEach(async () => {
    server.clock.set(NOON);
    await server.db.deleteFrom('rate_limits').execute();
  });
  afterAll(server.close);
  return server;
}
