import { connectDatabase } from '../database/connect.ts';
import { migrate } from '../database/migrate.ts';
import type { Db } from '../database/tables.ts';
import { readSettings, settingsSchema } from '../settings.ts';

export async function withDatabase<T>(
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  const db = connectDatabase(settings.DATABASE_URL);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
