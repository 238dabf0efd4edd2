import { stampChange, summarizePlace, supersedes } from '@cheap-eats/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { atOnce, tally } from '../../../../test/support/answers.ts';
import { newMeal } from '../../../../test/support/meals.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { NOON, serveThisFile } from '../../../../test/support/serveThisFile.ts';
import { DAY_MS, MINUTE_MS } from '../../clock.ts';
import { importRestaurants, removeRestaurants } from '../catalog/index.ts';
import { publishCatalog } from '../publishing/index.ts';

const ramen = makeRestaurant({ id: 'ramen' });
const curry = makeRestaurant({ id: 'curry', cityId: 'osaka' });
const closing = makeRestaurant({ id: 'closing', nameEn: 'Last Bowl' });
const { db, dataDir, signIn } = await serveThisFile({
  restaurants: [ramen, curry, closing],
});

let user;
beforeEach(async () => {
  user = await signIn();
});

const publish = () =>
  publishCatalog({ db, dataDir, tileSource: null, allowDrop: true });
const minute = count => stampChange(NOON + count * MINUTE_MS);
const save = (id, savedAt) => user.call('PUT', `/saved/${id}`, { savedAt });
const remove = (id, at) =>
  user.call('DELETE', `/saved/${id}?at=${encodeURIComponent(at)}`);
const saves = async () => (await user.call('GET', '/saved')).body;
const state = async () => (await user.call('GET', '/saved/state')).body;

/** What a phone stamps on its next change to the one place, having just refreshed. */
async function stampAfterRefresh(phoneNow) {
  const seen = await state();
  return stampChange(
    phoneNow,
    seen.saves[0]?.savedAt ?? seen.removals[0]?.removedAt,
  );
}

test('saves come newest first, with enough to show them without their city', async () => {
  await save('ramen', '2027-01-20T12:01:00+09:00');
  await save('curry', minute(2));
  const datasetVersion = expect.any(Number);
  expect(await saves()).toEqual([
    {
      restaurantId: 'curry',
      savedAt: minute(2),
      datasetVersion,
      ...summarizePlace(curry),
    },
    {
      restaurantId: 'ramen',
      savedAt: minute(1),
      datasetVersion,
      ...summarizePlace(ramen),
    },
  ]);
});

test('a repeated save or removal is one', async () => {
  expect(tally(await atOnce(10, () => save('ramen', minute(1))))).toEqual({
    204: 10,
  });
  expect(await saves()).toHaveLength(1);
  expect(tally(await atOnce(10, () => remove('ramen', minute(2))))).toEqual({
    204: 10,
  });
  expect(await state()).toEqual({
    saves: [],
    removals: [{ restaurantId: 'ramen', removedAt: minute(2) }],
    serverTime: minute(0),
  });
});

test('a save that arrives after its removal does not bring the place back', async () => {
  await remove('ramen', minute(2));
  await save('ramen', minute(1));
  expect(await saves()).toEqual([]);
});

describe.each([
  ['slow', NOON - DAY_MS],
  ['fast', NOON + DAY_MS],
])('a phone that is a day %s', (_, phoneNow) => {
  test('removes a save that it had seen, and its retry loses to a later save', async () => {
    await save('ramen', minute(0));
    const at = await stampAfterRefresh(phoneNow);
    await remove('ramen', at);
    expect(await saves()).toEqual([]);

    await save('ramen', await stampAfterRefresh(NOON));
    await remove('ramen', at);
    expect(await saves()).toHaveLength(1);
  });

  test('merges an anonymous save over an old removal, and its retry loses to a new one', async () => {
    await remove('ramen', minute(0));
    const at = await stampAfterRefresh(phoneNow);
    await save('ramen', at);
    expect(await saves()).toHaveLength(1);

    await remove('ramen', await stampAfterRefresh(NOON));
    await save('ramen', at);
    expect(await saves()).toEqual([]);
  });
});

test('racing changes end as the rule that the app uses says', async () => {
  const change = fc.record({ saved: fc.boolean(), at: fc.nat(3).map(minute) });
  const property = fc.asyncProperty(
    fc.array(change, { minLength: 1 }),
    async changes => {
      await db.deleteFrom('saved_places').execute();
      await Promise.all(
        changes.map(({ saved, at }) => (saved ? save : remove)('ramen', at)),
      );
      const winner = changes.reduce((kept, next) =>
        supersedes(next, kept) ? next : kept,
      );
      const stamps = (await saves()).map(place => place.savedAt);
      expect(stamps).toEqual(winner.saved ? [winner.at] : []);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('a place that never existed cannot be saved, and needs no removing', async () => {
  expect((await save('nowhere', minute(1))).status).toBe(404);
  expect((await remove('nowhere', minute(1))).status).toBe(204);
  expect(await state()).toMatchObject({ saves: [], removals: [] });
});

test.each([
  'yesterday',
  '2027-01-05',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:00:00-09:00',
])('the stamp %s is refused', async stamp => {
  expect((await save('ramen', stamp)).body.fields).toEqual({
    savedAt: 'invalid',
  });
  expect((await remove('ramen', stamp)).body.fields).toEqual({ at: 'invalid' });
});

test('a delisted place keeps its names, and queued saves and logs of it still sync', async () => {
  await publish();
  await removeRestaurants(db, ['closing']);
  await publish();

  await save('ramen', minute(1));
  await save('closing', minute(2));
  expect(await saves()).toMatchObject([
    { nameEn: 'Last Bowl', datasetVersion: 1 },
    { restaurantId: 'ramen', datasetVersion: 2 },
  ]);
  const { body } = await user.call('POST', '/meals', newMeal('closing'));
  expect(body.nameEn).toBe('Last Bowl');
});

test('saves and logs show an edit only once it is published', async () => {
  const udon = makeRestaurant({ id: 'udon', cityId: 'kyoto', priceYen: 400 });
  await importRestaurants(db, [udon]);
  await publish();
  await save('udon', minute(1));
  await user.call('POST', '/meals', newMeal('udon'));
  const logs = async () => (await user.call('GET', '/meals')).body;

  const edited = { ...udon, nameEn: 'New Udon', priceYen: 450 };
  await importRestaurants(db, [{ ...udon, priceYen: 45 }]);
  await importRestaurants(db, [edited]);
  expect(await saves()).toMatchObject([
    { ...summarizePlace(udon), datasetVersion: 1 },
  ]);
  expect(await logs()).toMatchObject([{ nameEn: udon.nameEn }]);

  await publish();
  expect(await saves()).toMatchObject([
    { ...summarizePlace(edited), datasetVersion: 2 },
  ]);
  expect(await logs()).toMatchObject([{ nameEn: 'New Udon' }]);
});
