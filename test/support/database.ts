import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import {
  dropDatabase,
  ensureDatabase,
  localDatabaseUrl,
} from '../../dev/postgres.ts';
import { connectDatabase } from '../../server/src/database/connect.ts';
import { migrate } from '../../server/src/database/migrate.ts';
import type { Db } from '../../server/src/database/tables.ts';

/** A database of its own on the real PostgreSQL, filled from `dump`, then migrated unless told otherwise. */
export async function createTestDatabase({ migrated = true, dump = '' } = {}) {
  const url = localDatabaseUrl(
    `cheap_eats_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  const db = connectDatabase(url);
  if (dump) {
    await sql.raw(dump).execute(db);
  }
  if (migrated) {
    await migrate(db);
  }
  async function drop() {
    await db.destroy();
    await dropDatabase(url);
  }
  return { url, db, drop };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Every row of every table as text, to show that something is stored nowhere. */
export async function dumpRows(db: Db): Promise<string> {
  const lines = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`table ${sql.id(name)}`.execute(db);
    lines.push(...rows.map(row => `${name}: ${Object.values(row).join(' ')}`));
  }
  return lines.join('\n');
}
