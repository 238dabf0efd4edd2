import { afterEach, beforeEach, expect, test } from 'vitest';
import { importRestaurants } from '../../server/src/features/catalog/index.ts';
import { createTestCatalog } from '../../test/support/catalog.ts';
import { makeRestaurant } from '../../test/support/restaurants.ts';
import { sampleCity } from '../sample/index.ts';
import { fillCatalog } from './fillCatalog.ts';

let catalog;
beforeEach(async () => {
  catalog = await createTestCatalog();
});
afterEach(() => catalog.close());

const nara = count => sampleCity({ cityId: 'nara', count, seed: 1 });
const fill = count =>
  fillCatalog({ ...catalog, sample: async () => nara(count) });

test('an empty catalogue gets the sample, with its notice, only once', async () => {
  await fill(5);
  await fill(9);
  expect((await catalog.served()).nara).toMatchObject({
    datasetVersion: 1,
    restaurantCount: 5,
    notice: { en: expect.stringMatching(/sample/i) },
  });
});

test('real places are neither joined by samples nor published', async () => {
  await importRestaurants(catalog.db, [makeRestaurant({ id: 'real' })]);
  await fill(5);
  expect(
    await catalog.db.selectFrom('restaurants').select('id').execute(),
  ).toEqual([{ id: 'real' }]);
  expect(await catalog.served()).toEqual({});
});

test('a first run that was stopped before publishing is finished', async () => {
  await importRestaurants(catalog.db, nara(5));
  await fill(9);
  expect((await catalog.served()).nara.restaurantCount).toBe(5);
});
