import type { FastifyInstance } from 'fastify';
import type { Clock } from './clock.ts';
import { sweepWhileServing } from './database/sweep.ts';
import type { Db } from './database/tables.ts';
import {
  accountRoutes,
  signInRoutes,
  type Providers,
} from './features/auth/index.ts';
import { cityRoutes } from './features/cities/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { createLimiter } from './features/limits/index.ts';
import { mealRoutes } from './features/meals/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { savedRoutes } from './features/saved/routes.ts';
import { createFastify, type HttpOptions } from './http/createFastify.ts';
import { serveOpenApi } from './http/openApi.ts';
import { createKeyedHash } from './keyedHash.ts';
import type { Mailer } from './mailer.ts';

export interface ServerOptions extends HttpOptions {
  db: Db;
  mailer: Mailer;
  clock: Clock;
  dataDir: string;
  authSecret: string;
  providers?: Providers;
}

/** The whole API, not yet listening. Closing it leaves the database to its owner. */
export async function buildServer(
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { db, mailer, clock, dataDir, providers = {} } = options;
  const hash = createKeyedHash(options.authSecret);
  const limiter = createLimiter(db, clock, hash);
  const auth = { db, clock, hash, limiter, mailer, providers };

  const server = createFastify(options);
  await serveOpenApi(server);
  server.register(healthRoutes, { db });
  server.register(cityRoutes, { dataDir });
  server.register(reportRoutes, { db, clock, limiter });
  server.register(signInRoutes, auth);
  server.register(accountRoutes, auth);
  server.register(savedRoutes, { db, clock });
  server.register(mealRoutes, { db, clock });
  sweepWhileServing(server, db, clock);
  return server;
}
