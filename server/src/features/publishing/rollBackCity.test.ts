import { rm } from 'node:fs/promises';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTestCatalog } from '../../../../test/support/catalog.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { makeTileSource } from '../../../../test/support/tiles.ts';
import {
  importCatalog,
  importRestaurants,
  listedPlaces,
  removeRestaurants,
} from '../catalog/index.ts';
import { restorableVersions, rollBackCity } from './index.ts';

const [diner, stall, newcomer] = ['a', 'b', 'c'].map(id =>
  makeRestaurant({ id }),
);

let catalog;
beforeEach(async () => {
  catalog = await createTestCatalog();
  await importRestaurants(catalog.db, [diner, stall], { credits: ['Survey'] });
  await catalog.publish();
});
afterEach(() => catalog.close());

const rollBack = options =>
  rollBackCity({ ...catalog, cityId: 'tokyo', ...options });
const reprice = priceYen =>
  importRestaurants(catalog.db, [{ ...diner, priceYen }]);

it('undoes edits, removals and additions, in the database too, as a new version', async () => {
  const before = await listedPlaces(catalog.db);
  await importRestaurants(catalog.db, [{ ...diner, priceYen: 48 }, newcomer]);
  await removeRestaurants(catalog.db, [stall.id]);
  await catalog.publish({ allowDrop: true });
  await rm(catalog.dataDir, { recursive: true });

  const { restoredVersion, changes } = await rollBack();
  expect(restoredVersion).toBe(1);
  expect(changes.map(change => change.kind)).toEqual([
    'changed',
    'relisted',
    'delisted',
  ]);
  expect((await catalog.served()).tokyo.datasetVersion).toBe(3);
  expect(await catalog.servedRestaurants('tokyo')).toEqual([diner, stall]);
  expect(await listedPlaces(catalog.db)).toEqual(before);
  expect(await catalog.publish()).toEqual([]);
});

it('looks past versions that changed only the streets', async () => {
  await reprice(48);
  await catalog.publish();
  await catalog.publish({
    tileSource: makeTileSource({ fingerprint: 'second survey' }),
  });
  expect(await rollBack()).toMatchObject({ restoredVersion: 1 });
});

it("does not publish another city's edits", async () => {
  await reprice(48);
  await catalog.publish();
  await importRestaurants(catalog.db, [makeRestaurant({ cityId: 'osaka' })]);
  await rollBack();
  expect(Object.keys(await catalog.served())).toEqual(['tokyo']);
});

it('discards unpublished edits only for a named version', async () => {
  await reprice(48);
  await expect(rollBack()).rejects.toThrow('unpublished edits');
  await rollBack({ toVersion: 1 });
  expect((await listedPlaces(catalog.db))[0].restaurant).toEqual(diner);
});

it('says when there is nothing to go back to', async () => {
  await expect(rollBack()).rejects.toThrow('no earlier data');
  await expect(rollBack({ toVersion: 7 })).rejects.toThrow('no version 7');
  await expect(rollBack({ cityId: 'nara' })).rejects.toThrow(
    'never been published',
  );
});

it('reaches back twenty versions', async () => {
  for (let step = 1; step <= 20; step++) {
    await reprice(500 + step);
    await catalog.publish({ tileSource: null });
  }
  expect(await restorableVersions(catalog.db, 'tokyo')).toHaveLength(20);
  await expect(rollBack({ toVersion: 1 })).rejects.toThrow('no version 1');
  await rollBack({ toVersion: 2 });
  expect((await catalog.servedRestaurants('tokyo'))[0].priceYen).toBe(501);
});

it('restores inherited prices, and names the menu that still differs', async () => {
  const menu = {
    chain: 'まる丼',
    prefecture: null,
    priceYen: 400,
    priceCheckedAt: '2027-01-05',
  };
  const branch = {
    restaurant: { ...newcomer, chain: 'まる丼' },
    inherits: ['price'],
  };
  await importCatalog(catalog.db, { listings: [branch], menus: [menu] });
  await catalog.publish();
  await importCatalog(catalog.db, {
    listings: [],
    menus: [{ ...menu, priceYen: 4000 }],
  });
  await catalog.publish({ allowDrop: true });

  expect(await rollBack()).toMatchObject({ chainsAtOdds: ['まる丼'] });
  expect((await catalog.servedRestaurants('tokyo'))[2].priceYen).toBe(400);
});
