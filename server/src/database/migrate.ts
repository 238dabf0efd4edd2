import { Migrator } from 'kysely';
import { migrations } from '../migrations/index.ts';
import { OperatorError } from '../OperatorError.ts';
import type { Db } from './tables.ts';

/** All or nothing, under an advisory lock, so several processes may call it at once. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof OperatorError) {
    throw error;
  }
  if (error) {
    throw new OperatorError(
      `Cannot migrate the database (${String(error)}). Check that this user owns it and that no newer release has migrated it.`,
    );
  }
}
