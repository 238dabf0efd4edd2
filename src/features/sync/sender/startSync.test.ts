import { foregroundChanged } from '@features/device';
import { ApiError } from '@services/api/ApiError';
import {
  pass,
  twoPhones,
  twoSignedInPhones,
} from '../../../../test/app/syncedPhones';
import { selectBadges, selectHasMealCopy } from '../mealSelectors';

const refusal = (status, retryAfter?) =>
  new ApiError(status, { code: 'no', message: 'No' }, retryAfter);

test.each([
  ['a pull to refresh', phone => phone.refresh()],
  ['a restart', phone => phone.restart()],
  ['reconnecting', phone => phone.goOffline().then(phone.goOnline)],
  [
    'coming to the foreground',
    async phone => {
      await phone.act(foregroundChanged(false));
      await phone.act(foregroundChanged(true));
    },
  ],
])('%s brings the other phone’s changes', async (_name, trigger) => {
  const { a, b } = await twoSignedInPhones();
  await a.save('ramen');
  await a.log();
  expect(b.saved()).toEqual([]);

  await trigger(b);
  expect(b.saved()).toEqual(['ramen']);
  expect(b.meals()).toEqual(a.meals());
});

test('a save is one request, with no list fetched', async () => {
  const { a } = await twoSignedInPhones();
  a.line.calls.length = 0;
  await a.save('ramen');
  await pass(600_000);

  expect(a.line.calls).toEqual(['save']);
});

test('a slow server holds nothing up, and a refresh ends with its answer', async () => {
  const { a } = await twoSignedInPhones();
  a.line.delay = () => new Promise(done => setTimeout(done, 10_000));
  await a.refresh();
  await a.save('ramen');
  await pass(15_000);
  expect(a.saved()).toEqual(['ramen']);
  expect(a.status()).toMatchObject({
    phase: 'syncing',
    waiting: 1,
    isRefreshing: true,
  });

  await pass(30_000);
  expect(a.saved()).toEqual(['ramen']);
  expect(a.status()).toMatchObject({
    phase: 'idle',
    waiting: 0,
    isRefreshing: false,
  });
});

test('offline, nothing is tried and a refresh ends at once', async () => {
  const { a } = await twoSignedInPhones();
  await a.goOffline();
  a.line.calls.length = 0;
  await a.save('ramen');
  await a.refresh();

  expect(a.line.calls).toEqual([]);
  expect(a.status()).toMatchObject({
    phase: 'offline',
    waiting: 1,
    isRefreshing: false,
  });
});

test.each([0, 500, 503])(
  'after status %i the retries grow to five minutes, until one works',
  async status => {
    const { a, onServer } = await twoSignedInPhones();
    a.line.failure = refusal(status);
    await a.save('ramen');
    for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
      a.line.calls.length = 0;
      await pass(seconds * 1000 - 100);
      expect(a.line.calls).toHaveLength(0);
      await pass(100);
      expect(a.line.calls).toHaveLength(1);
    }
    expect(a.status()).toMatchObject({ phase: 'retrying', waiting: 1 });

    a.line.failure = null;
    await pass(300_000);
    expect(onServer.saved()).toEqual(['ramen']);
    expect(a.status().phase).toBe('idle');
  },
);

test('a 429 is waited out, whatever the user does meanwhile', async () => {
  const { a, onServer } = await twoSignedInPhones();
  a.line.failure = refusal(429, 60);
  await a.save('ramen');
  a.line.failure = null;
  await a.save('curry');
  await a.refresh();
  await pass(59_000);
  expect(onServer.saved()).toEqual([]);
  expect(a.status()).toMatchObject({ phase: 'retrying', isRefreshing: false });

  await pass(1000);
  expect(onServer.saved()).toEqual(['curry', 'ramen']);
});

test('the badges of old are there by the time that a first copy is complete', async () => {
  const { a, b } = twoPhones();
  await a.signIn();
  await a.log();
  b.line.delay = () => new Promise(done => setTimeout(done, 100));
  await b.signIn();
  for (let step = 0; step < 9 && !b.select(selectHasMealCopy); step++) {
    await pass(50);
  }

  expect(b.select(selectHasMealCopy)).toBe(true);
  expect(b.select(selectBadges)[0].earnedAt).not.toBeNull();
});
