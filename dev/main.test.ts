import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { importRestaurants } from '../server/src/features/catalog/index.ts';
import { createTestDatabase } from '../test/support/database.ts';
import { runDevCommand } from '../test/support/devCommand.ts';
import { makeRestaurant } from '../test/support/restaurants.ts';

const database = await createTestDatabase();
await importRestaurants(database.db, [makeRestaurant()]);
afterAll(database.drop);

function runDev(env = {}) {
  const DATA_DIR = join(tmpdir(), 'cheap-eats-never-published');
  const dev = runDevCommand({ DATABASE_URL: database.url, DATA_DIR, ...env });
  onTestFinished(dev.pressCtrlC);
  return dev;
}

async function takePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return { server, port: server.address().port };
}

async function refusalOf(env) {
  const { code, stderr } = await runDev(env).ended;
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toHaveLength(1);
  return stderr;
}

test('serves the preview with the API behind it, until Ctrl-C', async () => {
  const dev = runDev();
  const health = new URL('/api/health', await dev.waitForApp());
  expect((await fetch(health)).status).toBe(200);
  await dev.pressCtrlC();
  await expect(fetch(health)).rejects.toThrow();
});

test.each(['PORT', 'PREVIEW_PORT'])(
  'a taken %s is one line with the fix',
  async name => {
    const { port } = await takePort();
    expect(await refusalOf({ [name]: port })).toContain(
      `Port ${port} is taken. Stop what uses it, or set ${name} to another.`,
    );
  },
);

test('a stopped PostgreSQL is one line with the fix', async () => {
  const { server, port } = await takePort();
  await once(server.close(), 'close');
  const DATABASE_URL = `postgres://127.0.0.1:${port}/absent`;
  expect(await refusalOf({ DATABASE_URL })).toContain('DATABASE_URL');
});

test('a missing base map is one line with the fix', async () => {
  expect(await refusalOf({ BASEMAP_PATH: 'absent.pmtiles' })).toContain(
    'BASEMAP_PATH',
  );
});
