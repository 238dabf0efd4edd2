import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { atOnce } from '../../../test/support/answers.ts';
import { createTestDatabase } from '../../../test/support/database.ts';
import { migrations } from '../migrations/index.ts';
import { migrate } from './migrate.ts';

test('racing migrations apply each step once', async () => {
  const { db, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  await atOnce(6, () => migrate(db));
  const { rows } =
    await sql`select name from kysely_migration order by name`.execute(db);
  expect(rows.map(row => row.name)).toEqual(Object.keys(migrations));
});

test('a database that a newer release has migrated is refused', async () => {
  const { db, drop } = await createTestDatabase();
  onTestFinished(drop);
  await sql`insert into kysely_migration values ('9999_future', now()::text)`.execute(
    db,
  );
  await expect(migrate(db)).rejects.toThrow(/9999_future.*newer release/);
});
