import { sql, type RawBuilder } from 'kysely';
import { connectDatabase } from '../server/src/database/connect.ts';

const LOCAL_POSTGRES = 'postgres://127.0.0.1:5432';

function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

/** A database on DATABASE_URL's server, else on this machine's as the system's user. */
export const localDatabaseUrl = (name: string) =>
  withDatabase(process.env.DATABASE_URL || LOCAL_POSTGRES, name);

const nameIn = (url: string) =>
  decodeURIComponent(new URL(url).pathname.slice(1));

async function run(url: string, statement: RawBuilder<unknown>) {
  const db = connectDatabase(url);
  try {
    await statement.execute(db);
  } finally {
    await db.destroy();
  }
}

const administer = (url: string, statement: RawBuilder<unknown>) =>
  run(withDatabase(url, 'postgres'), statement);

/** Needs the right to create databases only when this one is absent. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, sql`select 1`);
  } catch {
    await administer(url, sql`create database ${sql.id(nameIn(url))}`);
  }
}

export const dropDatabase = (url: string) =>
  administer(
    url,
    sql`drop database if exists ${sql.id(nameIn(url))} with (force)`,
  );
