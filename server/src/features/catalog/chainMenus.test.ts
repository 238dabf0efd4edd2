import { sql } from 'kysely';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/support/database.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import {
  importCatalog,
  listedPlaces,
  readMenus,
  removeRestaurants,
} from './index.ts';

const { db, drop } = await createTestDatabase();
afterAll(drop);

const line = (priceYen, prefecture = null) => ({
  chain: 'まる丼',
  prefecture,
  priceYen,
  priceCheckedAt: '2027-01-05',
});
const branch = (id, cityId, inherits = ['price'], chain = 'まる丼') => ({
  restaurant: makeRestaurant({ id, cityId, chain }),
  inherits,
});
const importMenus = (menus, options) =>
  importCatalog(db, { listings: [], menus }, options);
const prices = async () =>
  Object.fromEntries(
    (await listedPlaces(db)).map(({ restaurant }) => [
      restaurant.id,
      restaurant.priceYen,
    ]),
  );

beforeEach(async () => {
  await sql`truncate restaurants, chain_menus cascade`.execute(db);
  const listings = [
    branch('ueno', 'tokyo'),
    branch('naha', 'naha'),
    branch('airport', 'tokyo', ['dish']),
    branch('rival', 'tokyo', ['price'], 'かく丼'),
  ];
  await importCatalog(db, {
    listings,
    menus: [line(400), { ...line(390), chain: 'かく丼' }],
  });
});

it('reprices the branches that follow the menu, and no others', async () => {
  expect(await importMenus([line(430)])).toHaveLength(2);
  expect(await prices()).toEqual({
    ueno: 430,
    naha: 430,
    airport: 480,
    rival: 390,
  });
});

it('changes nothing for the same menu', async () => {
  expect(await importMenus([line(400)])).toEqual([]);
});

it("keeps a prefecture's line when the nationwide one changes", async () => {
  await importMenus([line(450, '沖縄県')]);
  await importMenus([line(410)]);
  expect(await prices()).toMatchObject({ ueno: 410, naha: 450 });
});

it('prices a later branch from the stored menu', async () => {
  await importCatalog(db, { listings: [branch('umeda', 'osaka')], menus: [] });
  expect(await prices()).toMatchObject({ umeda: 400 });
});

it('delists past ¥1,000, and relists all but the removed when the price falls', async () => {
  expect(await importMenus([line(1001)])).toMatchObject([
    { kind: 'delisted' },
    { kind: 'delisted' },
  ]);
  expect(await prices()).toEqual({ airport: 480, rival: 390 });
  await removeRestaurants(db, ['naha']);
  await importMenus([line(1000)]);
  expect(await prices()).toEqual({ ueno: 1000, airport: 480, rival: 390 });
});

it('stores no menu in a dry run', async () => {
  const stored = await readMenus(db);
  expect(await importMenus([line(1200)], { dryRun: true })).toHaveLength(2);
  expect(await readMenus(db)).toEqual(stored);
});
