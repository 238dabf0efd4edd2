import fastify from 'fastify';
import { expect, test } from 'vitest';
import { freshEmail } from '../../../test/support/apiClient.ts';
import { dumpRows } from '../../../test/support/database.ts';
import { serveThisFile } from '../../../test/support/serveThisFile.ts';
import { DAY_MS } from '../clock.ts';
import { sweepWhileServing } from './sweep.ts';

const { clock, db, requestCode, signIn } = await serveThisFile();

async function tablesLeftAfterSweep() {
  const server = fastify();
  sweepWhileServing(server, db, clock);
  await server.listen({ host: '127.0.0.1', port: 0 });
  await server.close();
  return [...new Set((await dumpRows(db)).match(/^[a-z_]{5,}(?=: )/gm))].sort();
}

test('codes, limits and sessions are swept once they have expired, and no sooner', async () => {
  await signIn();
  await requestCode(freshEmail());
  expect(await tablesLeftAfterSweep()).toEqual([
    'rate_limits',
    'sessions',
    'sign_in_codes',
    'users',
  ]);
  clock.advance(DAY_MS);
  expect(await tablesLeftAfterSweep()).toEqual(['sessions', 'users']);
  clock.advance(89 * DAY_MS);
  expect(await tablesLeftAfterSweep()).toEqual(['users']);
});
