import { readdir, rm, truncate, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { createTestCatalog } from '../../../../test/support/catalog.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { encodeTile, makeTileSource } from '../../../../test/support/tiles.ts';
import { DAY_MS } from '../../clock.ts';
import { importRestaurants, removeRestaurants } from '../catalog/index.ts';

const tokyo = ['a', 'b', 'c', 'd', 'e'].map(id => makeRestaurant({ id }));
const osaka = makeRestaurant({ id: 'o', cityId: 'osaka' });

let catalog;
beforeEach(async () => {
  catalog = await createTestCatalog();
  await importRestaurants(catalog.db, [...tokyo, osaka]);
  await catalog.publish();
});
afterEach(() => catalog.close());

const versions = published =>
  published.map(({ cityId, edition }) => `${cityId} ${edition.datasetVersion}`);
const reprice = (priceYen, places = [tokyo[0]]) =>
  importRestaurants(
    catalog.db,
    places.map(place => ({ ...place, priceYen })),
  );
const tokyoPath = (...parts) => join(catalog.dataDir, 'cities/tokyo', ...parts);

async function anotherCatalog(restaurants) {
  const other = await createTestCatalog();
  onTestFinished(other.close);
  await importRestaurants(other.db, restaurants);
  return other;
}

describe('a new version', () => {
  it('goes only to a city that changed', async () => {
    expect(await catalog.publish()).toEqual([]);
    await reprice(500);
    expect(versions(await catalog.publish())).toEqual(['tokyo 2']);
    expect((await catalog.servedRestaurants('tokyo'))[0].priceYen).toBe(500);
    expect(await catalog.servedRestaurants('osaka')).toEqual([osaka]);
  });

  it('goes to every city when the base map changes, with progress', async () => {
    const steps = [];
    await catalog.publish({
      tileSource: makeTileSource({ fingerprint: 'second survey' }),
      onProgress: ({ cityId, done, total }) =>
        steps.push(`${cityId} ${done}/${total}`),
    });
    expect(steps).toEqual(['tokyo 1/2', 'osaka 2/2']);
  });

  it('is noted on the places that it lists', async () => {
    await removeRestaurants(catalog.db, ['a']);
    await catalog.publish();
    const rows = await catalog.db
      .selectFrom('restaurants')
      .select('last_listed_version')
      .orderBy('id')
      .execute();
    expect(rows.map(row => row.last_listed_version)).toEqual([
      1, 2, 2, 2, 2, 1,
    ]);
  });

  it('is made once when two publishes race', async () => {
    await reprice(500);
    const both = await Promise.all([catalog.publish(), catalog.publish()]);
    expect(versions(both.flat())).toEqual(['tokyo 2']);
  });
});

it('gives the same bytes for the same input, in any order', async () => {
  const other = await anotherCatalog(tokyo.toReversed());
  await other.publish();
  const names = await readdir(tokyoPath('1'));
  expect(names).toHaveLength(7);
  for (const name of names) {
    expect(await other.servedFile('tokyo', name)).toEqual(
      await catalog.servedFile('tokyo', name),
    );
  }
});

describe('after an interruption', () => {
  let before;
  beforeEach(async () => {
    before = await catalog.served();
    await reprice(500, [tokyo[0], osaka]);
    const onProgress = () => {
      throw new Error('power cut');
    };
    await expect(catalog.publish({ onProgress })).rejects.toThrow('power cut');
  });

  it('serves the last versions until a publish finishes', async () => {
    expect(await catalog.served()).toEqual(before);
    expect(await catalog.servedRestaurants('tokyo')).toEqual(tokyo);
    expect(versions(await catalog.publish())).toEqual(['tokyo 2', 'osaka 2']);
  });

  it('does not give the half-published number to other bytes', async () => {
    await reprice(510);
    expect(versions(await catalog.publish())).toEqual(['tokyo 3', 'osaka 2']);
  });
});

describe('a damaged folder', () => {
  it.each([
    ['emptied', () => rm(catalog.dataDir, { recursive: true })],
    ['missing its index', () => rm(join(catalog.dataDir, 'index.json'))],
    ['missing a file', () => rm(tokyoPath('1/records.json'))],
    ['holding half a pack', () => truncate(tokyoPath('1/pack.zip'), 100)],
  ])('%s is rebuilt as it was', async (_, damage) => {
    const state = () =>
      Promise.all([
        catalog.served(),
        catalog.servedRestaurants('tokyo'),
        catalog.servedFile('tokyo', 'pack.zip'),
      ]);
    const before = await state();
    await damage();
    await catalog.publish();
    expect(await state()).toEqual(before);
  });

  it('with half an index is named, with the fix', async () => {
    await truncate(join(catalog.dataDir, 'index.json'), 20);
    await expect(catalog.publish()).rejects.toThrow(
      'index.json is damaged. Delete it',
    );
  });

  it('gets new numbers where the bytes come out differently', async () => {
    await rm(catalog.dataDir, { recursive: true });
    const read = async () => encodeTile({ water: [{ class: 'lake' }] });
    const published = await catalog.publish({
      tileSource: makeTileSource({ read }),
    });
    expect(versions(published)).toEqual(['tokyo 2', 'osaka 2']);
  });
});

it('numbers past the folder when the database is behind it', async () => {
  const backup = await anotherCatalog([...tokyo, osaka]);
  await backup.publish();
  await reprice(500);
  await catalog.publish();
  expect(versions(await backup.publish({ dataDir: catalog.dataDir }))).toEqual([
    'tokyo 3',
  ]);
});

describe('dropping over a fifth of a city', () => {
  it('stops every city until it is allowed, however many places are added', async () => {
    await removeRestaurants(catalog.db, ['a', 'b']);
    await reprice(500, [osaka, makeRestaurant(), makeRestaurant()]);
    await expect(catalog.publish()).rejects.toThrow('Tokyo (2 of 5)');
    expect(versions(await catalog.publish({ allowDrop: true }))).toEqual([
      'tokyo 2',
      'osaka 2',
    ]);
  });

  it('stops a publish from the wrong database', async () => {
    const empty = await anotherCatalog([]);
    await expect(empty.publish({ dataDir: catalog.dataDir })).rejects.toThrow(
      'Tokyo (5 of 5), Osaka (1 of 1)',
    );
  });

  it('can empty it, in a version that phones will fetch', async () => {
    await removeRestaurants(catalog.db, ['o']);
    expect(versions(await catalog.publish({ allowDrop: true }))).toEqual([
      'osaka 2',
    ]);
    expect(await catalog.servedRestaurants('osaka')).toEqual([]);
    expect(await catalog.publish()).toEqual([]);
  });
});

it('prunes a version a week after it was replaced, and never the served one', async () => {
  const age = (version, days) => {
    const then = new Date(Date.now() - days * DAY_MS);
    return utimes(tokyoPath(version), then, then);
  };
  await age('1', 100);
  await reprice(500);
  await catalog.publish();
  expect(await readdir(tokyoPath())).toEqual(['1', '2']);
  await age('1', 8);
  await age('2', 8);
  await catalog.publish();
  expect(await readdir(tokyoPath())).toEqual(['2']);
});
