import { sql } from 'kysely';
import type { Db } from './tables.ts';

/** Makes transactions that give the same name take turns, where there is no row to lock. */
export async function lockUntilCommit(transaction: Db, name: string) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    transaction,
  );
}
