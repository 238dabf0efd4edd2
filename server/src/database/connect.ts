import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND_MS } from '../clock.ts';
import { preparingPool } from './preparingPool.ts';
import type { Db, Tables } from './tables.ts';

// By default pg turns a date into local midnight, which moves it by a day.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

// pg looks only at USER, which services often lack; psql asks the system.
pg.defaults.user ??= userInfo().username;

/** For a pool that serves requests: a silent database gives a 503, not a hang. */
export const REQUEST_TIMEOUTS = {
  query_timeout: 8 * SECOND_MS,
  // Frees the locks of a process that vanished without closing its connections.
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
} satisfies pg.PoolConfig;

const ignore = () => {};

/** Connects when first used, and again after any outage. End it with `destroy()`. */
export function connectDatabase(url: string, options?: pg.PoolConfig): Db {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND_MS,
    keepAlive: true,
    ...options,
  });
  // A broken connection also fails its query. Unheard, the event would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingPool(pool) }),
  });
}
