import { hash } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { DatabaseAwayError, isOutage } from './DatabaseAwayError.ts';

// Bounds what PostgreSQL keeps for each connection when queries vary in length.
const MAX_STATEMENTS = 200;
const MAX_STATEMENT_LENGTH = 4000;

const statementNames = new Map<string, string>();

function nameOf(text: string) {
  const hasRoom =
    statementNames.size < MAX_STATEMENTS && text.length <= MAX_STATEMENT_LENGTH;
  if (hasRoom && !statementNames.has(text)) {
    statementNames.set(text, hash('sha1', text));
  }
  return statementNames.get(text);
}

function preparingClient(client: pg.PoolClient) {
  let outage: DatabaseAwayError | undefined;
  async function query(text: string, values: unknown[]) {
    // After a timeout the connection is still busy: a rollback would wait again.
    if (outage) {
      throw outage;
    }
    // Text without values may hold several statements, which cannot be prepared.
    const name = values.length > 0 ? nameOf(text) : undefined;
    try {
      return await client.query({ name, text }, values);
    } catch (error) {
      outage = isOutage(error) ? new DatabaseAwayError(error) : undefined;
      throw outage ?? error;
    }
  }
  const release = (destroy?: boolean) => client.release(outage ?? destroy);
  // Kysely's type also has an overload for cursors, which are not set up.
  return { query, release } as unknown as PostgresPoolClient;
}

/**
 * Adds two things that Kysely's driver lacks: statements are prepared once for
 * each connection, and every outage surfaces as a `DatabaseAwayError`.
 */
export function preparingPool(pool: pg.Pool): PostgresPool {
  // Kysely sets up again every client that it has not seen before.
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      try {
        const connection = await pool.connect();
        const client = clients.get(connection) ?? preparingClient(connection);
        clients.set(connection, client);
        return client;
      } catch (error) {
        throw new DatabaseAwayError(error);
      }
    },
    end: () => pool.end(),
  };
}
