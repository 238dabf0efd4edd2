import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../test/support/database.ts';
import { SECOND_MS } from '../../clock.ts';
import { createKeyedHash } from '../../keyedHash.ts';
import { clientNetwork, createLimiter } from './index.ts';

test('the window slides, a refusal costs nothing, and a refund frees one hit', async () => {
  const { db, drop } = await createTestDatabase();
  onTestFinished(drop);
  let now;
  const limiter = createLimiter(
    db,
    { now: () => now },
    createKeyedHash('secret'),
  );
  const limit = { name: 'two a minute', max: 2, windowMs: 60 * SECOND_MS };
  const takeAt = (second, subject = 'one') => {
    now = second * SECOND_MS;
    return limiter.take(limit, subject);
  };

  await takeAt(0);
  await takeAt(50);
  await expect(takeAt(59)).rejects.toMatchObject({ retryAfterSeconds: 1 });
  await takeAt(60);
  await expect(takeAt(61)).rejects.toMatchObject({ retryAfterSeconds: 49 });

  await takeAt(61, 'two');
  await (await takeAt(61, 'two')).refund();
  await takeAt(61, 'two');
  await expect(takeAt(61, 'two')).rejects.toMatchObject({ status: 429 });
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8::1', '2001:db8:0:0:ffff::2', true],
  ['2001:db8::1', '2001:db8:0:1::1', false],
  ['nonsense', undefined, true],
])('%s and %s share a limit: %s', (one, two, shared) => {
  expect(clientNetwork({ ip: one }) === clientNetwork({ ip: two })).toBe(
    shared,
  );
});
