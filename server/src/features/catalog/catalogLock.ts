import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';

/** One lock for every edit and publish, so that commands take turns. */
const LOCK_KEY = sql`hashtext('catalog')`;

/** Holds the lock across several transactions. It ends with the connection. */
export function withCatalogLock<T>(
  db: Db,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  return db.connection().execute(async connection => {
    await sql`select pg_advisory_lock(${LOCK_KEY})`.execute(connection);
    try {
      return await work(connection);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
}

/** All or nothing. A dry run does the same work and then undoes it. */
export function editCatalog<T>(
  db: Db,
  work: (db: Db) => Promise<T>,
  { dryRun = false } = {},
): Promise<T> {
  return db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(${LOCK_KEY})`.execute(transaction);
    await sql`savepoint edit`.execute(transaction);
    const result = await work(transaction);
    if (dryRun) {
      await sql`rollback to savepoint edit`.execute(transaction);
    }
    return result;
  });
}
