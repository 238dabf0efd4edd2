import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTestCatalog } from '../../../test/support/catalog.ts';
import { makeRestaurant } from '../../../test/support/restaurants.ts';
import { writePmtiles } from '../../../test/support/tiles.ts';
import { importRestaurants } from '../features/catalog/index.ts';
import { fileReport } from '../features/reports/reports.ts';

const diner = makeRestaurant({ id: 'diner', priceCheckedAt: '2024-06-01' });
const stall = makeRestaurant({ id: 'stall', priceCheckedAt: '2020-06-01' });

let catalog;
beforeEach(async () => {
  catalog = await createTestCatalog();
  await importRestaurants(catalog.db, [diner, stall]);
});
afterEach(() => catalog.close());

const run = (line, env) => catalog.run(line.split(' '), env);
const oneLine = pattern => ({
  code: 1,
  stderr: expect.stringMatching(`^.*${pattern}.*\n$`),
});

it('needs a base map, or --no-tiles', async () => {
  expect(await run('publish')).toMatchObject(
    oneLine('BASEMAP_PATH.*--no-tiles'),
  );
  expect(await catalog.served()).toEqual({});
});

it('says in one line that the folder cannot be written', async () => {
  await catalog.write('taken', '');
  const DATA_DIR = join(catalog.folder, 'taken');
  expect(await run('publish --no-tiles', { DATA_DIR })).toMatchObject(
    oneLine('taken'),
  );
});

it('publishes with progress, and to the same bytes in any time zone', async () => {
  await writePmtiles(join(catalog.folder, 'map.pmtiles'), catalog.tileSource, [
    [14, 14552, 6451],
  ]);
  const BASEMAP_PATH = 'map.pmtiles';
  await importRestaurants(catalog.db, [makeRestaurant({ cityId: 'nara' })]);
  const { stdout, stderr } = await run('publish', {
    BASEMAP_PATH,
    TZ: 'Asia/Tokyo',
  });
  expect(stderr).toBe('The base map has no streets for nara.\n');
  expect(stdout).toContain('[1/2] tokyo version 1: 2 places, 1 tile,');

  const served = await catalog.served();
  await rm(catalog.dataDir, { recursive: true });
  await run('publish', { BASEMAP_PATH, TZ: 'America/Los_Angeles' });
  expect(await catalog.served()).toEqual(served);
});

it('removes, stops at a large drop, publishes when told, and rolls back', async () => {
  await catalog.publish();
  expect((await run('remove stall')).stdout).toContain('delisted stall');
  expect((await run('status')).stdout).toMatch(
    /^tokyo +1 +[\d,]+ days +[\d,]+ days +1 +1 +to publish$/m,
  );

  expect(await run('publish --no-tiles')).toMatchObject(
    oneLine('1 of 2.*--allow-drop'),
  );
  await run('publish --no-tiles --allow-drop');
  expect(await catalog.servedRestaurants('tokyo')).toEqual([diner]);

  await run('rollback 東京 --no-tiles');
  expect(await catalog.servedRestaurants('tokyo')).toEqual([diner, stall]);
  expect((await run('status tokyo')).stdout).toMatch(/^ +3 .* served\n +2 /m);
});

it("shows a stranger's note without letting it drive the terminal", async () => {
  const note = 'now\u001b[2J\u009b31m\u202e\r\nclosed';
  const report = {
    id: randomUUID(),
    restaurantId: 'diner',
    kind: 'price',
    priceYen: 550,
    note,
  };
  await fileReport(catalog.db, report, '2027-01-06');

  const { stdout } = await run('reports');
  expect(stdout).toMatch(
    /diner +tokyo +price +¥480 +¥550 +ひなた食堂: now \[2J 31m closed\n$/,
  );
  expect((await run('recheck')).stdout).toMatch(
    /^diner .* 1: price .*\nstall /m,
  );

  await run('reports --dismiss diner');
  expect((await run('recheck --limit 1')).stdout).toMatch(
    /^id .*\nstall .*\n$/,
  );
});
