import { openCity } from '@cheap-eats/domain';
import { strFromU8 } from 'fflate';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTestCatalog } from '../../../../test/support/catalog.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { decodeTile, makeTileSource } from '../../../../test/support/tiles.ts';
import { importCatalog, importRestaurants } from '../catalog/index.ts';

let catalog;
beforeEach(async () => {
  catalog = await createTestCatalog();
});
afterEach(() => catalog.close());

async function packOf(restaurant, options) {
  await importRestaurants(catalog.db, [restaurant]);
  await catalog.publish(options);
  return catalog.servedPack('tokyo');
}

it('starts with its manifest, and holds restaurants that the app can open', async () => {
  const diner = makeRestaurant();
  const { entries, manifest } = await packOf(diner);
  expect(Object.keys(entries)[0]).toBe('manifest.json');
  expect(manifest).toMatchObject({
    cityId: 'tokyo',
    version: 1,
    restaurantCount: 1,
    notice: null,
    tiles: { minZoom: 13, maxZoom: 14, credit: '© Test Streets' },
  });
  const city = openCity(JSON.parse(strFromU8(entries['restaurants.json'])));
  expect(city.restaurantAt(0)).toEqual(diner);
});

it('has drawn layers round the centre and each place, and no tiles between', async () => {
  const { entries } = await packOf(
    makeRestaurant({ lat: 35.7031, lng: 139.5798 }),
  );
  const [tokyoStation, shinjuku, kichijoji] = [
    '14552/6451',
    '14549/6451',
    '14544/6450',
  ];
  expect(decodeTile(entries[`tiles/14/${tokyoStation}.pbf`])).toEqual({
    transportation: [{ class: 'primary' }],
  });
  expect(Object.keys(entries)).toContain(`tiles/14/${kichijoji}.pbf`);
  expect(Object.keys(entries)).not.toContain(`tiles/14/${shinjuku}.pbf`);
});

it('leaves out the zooms that a city does not need', async () => {
  const tileSource = makeTileSource({ minZoom: 0, maxZoom: 16 });
  const { entries, manifest } = await packOf(makeRestaurant(), { tileSource });
  const zooms = Object.keys(entries)
    .slice(2)
    .map(name => Number(name.split('/')[1]));
  expect([...new Set(zooms)]).toEqual([8, 9, 10, 11, 12, 13, 14]);
  expect(manifest.tiles).toMatchObject({ minZoom: 8, maxZoom: 14 });
});

it('can go without streets', async () => {
  const { entries, manifest } = await packOf(makeRestaurant(), {
    tileSource: null,
  });
  expect(Object.keys(entries)).toEqual(['manifest.json', 'restaurants.json']);
  expect(manifest).toMatchObject({ tiles: null, credits: [] });
});

it('says in both languages that samples are invented', async () => {
  const { manifest } = await packOf(makeRestaurant({ sample: true }));
  expect(manifest.notice.en).toContain('invented');
  expect(manifest.notice.ja).toContain('架空');
  expect((await catalog.served()).tokyo.notice).toEqual(manifest.notice);
});

it("credits the sources of this city's places, menus and streets", async () => {
  const { db } = catalog;
  const menu = {
    chain: 'まる丼',
    prefecture: null,
    priceYen: 400,
    priceCheckedAt: '2027-01-05',
  };
  const branch = {
    restaurant: makeRestaurant({ chain: 'まる丼' }),
    inherits: ['price'],
  };
  await importCatalog(
    db,
    { listings: [], menus: [menu] },
    { credits: ['Menu board'] },
  );
  await importCatalog(
    db,
    { listings: [branch], menus: [] },
    { credits: ['Branch list'] },
  );
  await importRestaurants(db, [makeRestaurant({ cityId: 'osaka' })], {
    credits: ['Osaka survey'],
  });
  await catalog.publish();

  const credits = ['Branch list', 'Menu board', '© Test Streets'];
  expect((await catalog.servedPack('tokyo')).manifest.credits).toEqual(credits);
  expect(await catalog.served()).toMatchObject({
    tokyo: { credits },
    osaka: { credits: ['Osaka survey', '© Test Streets'] },
  });
});
