import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher.ts';
import { apiClient } from '../../test/support/apiClient.ts';
import { createTestDatabase } from '../../test/support/database.ts';
import {
  spawnServer,
  startServerProcess,
} from '../../test/support/serverProcess.ts';
import { startTcpProxy } from '../../test/support/tcpProxy.ts';
import { sql } from 'kysely';

const { db, url, drop } = await createTestDatabase({ migrated: false });
const mail = await startMailCatcher();
const deadLink = await startTcpProxy(url);
deadLink.cut();
afterAll(() => Promise.all([drop(), mail.close(), deadLink.close()]));

const settings = { DATABASE_URL: url, SMTP_URL: mail.url };

async function start() {
  const server = await startServerProcess(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, ...apiClient(server.url, mail) };
}

async function countWaitingQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

test('two processes start at once on an empty database and share sessions', async () => {
  const [one, two] = await Promise.all([start(), start()]);
  const { token } = await one.signIn();
  expect((await two.call('GET', '/saved', { token })).status).toBe(200);
});

test('SIGTERM stops the listening, finishes the request under way, and exits', async () => {
  const server = await start();
  const user = await server.signIn();
  const blocker = await db.startTransaction().execute();
  await blocker.selectFrom('users').select('id').forUpdate().execute();
  const underWay = user.call('DELETE', '/account');
  await expect.poll(countWaitingQueries, { timeout: 5000 }).toBe(1);

  const ended = server.stop('SIGTERM');
  const health = () => server.call('GET', '/health').catch(() => 'refused');
  await expect.poll(health, { timeout: 5000 }).toBe('refused');
  await blocker.commit().execute();

  expect((await underWay).status).toBe(204);
  expect((await ended).exitCode).toBe(0);
});

test.each([
  ['no secret', { AUTH_SECRET: '' }, 'openssl rand'],
  ['no PostgreSQL', { DATABASE_URL: deadLink.url }, 'Check that it is running'],
  [
    'no such database',
    { DATABASE_URL: url.replace('_test_', '_none_') },
    'createdb',
  ],
  [
    'a malformed address',
    { DATABASE_URL: 'postgres://user:a#b@localhost/name' },
    'correct DATABASE_URL',
  ],
  ['a taken port', { PORT: new URL(mail.url).port }, 'set PORT to another'],
])('%s is one line with the fix', async (_, fault, fix) => {
  const { exitCode, stderr } = await spawnServer({ ...settings, ...fault })
    .ended;
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(fix)]);
  expect(exitCode).toBe(1);
});
