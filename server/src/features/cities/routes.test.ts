import { openCity } from '@cheap-eats/domain';
import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  makeCity,
  makeRestaurant,
} from '../../../../test/support/restaurants.ts';
import { startTestServer } from '../../../../test/support/server.ts';
import { makeTileSource } from '../../../../test/support/tiles.ts';
import { importRestaurants } from '../catalog/index.ts';
import { publishCatalog } from '../publishing/index.ts';
import { restaurantSchema } from './schemas.ts';

const diner = makeRestaurant();

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const get = (path, headers) => fetch(server.url + path, { headers });
const json = async path => (await get(path)).json();
const bytes = async response => Buffer.from(await response.arrayBuffer());
const tokyo = async () =>
  (await json('/cities')).find(city => city.id === 'tokyo');

async function publish(priceYen = diner.priceYen) {
  await importRestaurants(server.db, [{ ...diner, priceYen }]);
  await publishCatalog({ ...server, tileSource: makeTileSource() });
}

describe('before any publish', () => {
  it('lists all 78 cities, each empty and without a pack', async () => {
    expect(await json('/cities')).toHaveLength(78);
    expect(await tokyo()).toEqual(makeCity('tokyo'));
    expect(await json('/cities/tokyo/restaurants')).toEqual([]);
    const columns = await json('/cities/tokyo/restaurants?format=columns');
    expect(openCity(columns)).toMatchObject({
      cityId: 'tokyo',
      version: 0,
      size: 0,
    });
    expect((await get('/cities/tokyo/pack')).status).toBe(404);
  });
});

describe('a published city', () => {
  beforeEach(() => publish());

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', null],
    ['zstd', null],
  ])('answers Accept-Encoding "%s" with %s', async (accepted, encoding) => {
    const response = await get('/cities/tokyo/restaurants', {
      'accept-encoding': accepted,
    });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('vary')).toBe('accept-encoding');
    expect(await response.json()).toEqual([diner]);
  });

  it('has records as the OpenAPI description gives them', async () => {
    const [record] = await json('/cities/tokyo/restaurants');
    expect(restaurantSchema.strict().parse(record)).toEqual(diner);
  });

  it('has the same places in the column format', async () => {
    const city = openCity(
      await json('/cities/tokyo/restaurants?format=columns'),
    );
    expect([city.version, city.restaurantAt(0)]).toEqual([1, diner]);
  });

  it.each(['/cities', '/cities/tokyo/restaurants', '/cities/tokyo/pack'])(
    'answers 304 for %s until the next publish',
    async path => {
      const etag = (await get(path)).headers.get('etag');
      // Left to itself, fetch adds "no-cache", which asks for the whole file.
      const headers = { 'if-none-match': etag, 'cache-control': 'max-age=0' };
      expect((await get(path, headers)).status).toBe(304);
      await publish(500);
      expect((await get(path, headers)).status).toBe(200);
    },
  );

  it('has a pack of the size and hash that the list gives', async () => {
    const response = await get('/cities/tokyo/pack');
    expect(response.headers.get('content-type')).toBe('application/zip');
    expect(response.headers.get('cache-control')).toBe('public, max-age=0');
    expect(await tokyo()).toMatchObject({
      datasetVersion: 1,
      restaurantCount: 1,
      credits: ['© Test Streets'],
      packSizeBytes: Number(response.headers.get('content-length')),
      packSha256: hash('sha256', await bytes(response)),
    });
  });

  it('lets a download finish by ranges after a new publish', async () => {
    const { packSha256 } = await tokyo();
    const start = await bytes(
      await get('/cities/tokyo/pack?version=1', { range: 'bytes=0-499' }),
    );
    await publish(500);
    const rest = await get('/cities/tokyo/pack?version=1', {
      range: 'bytes=500-',
    });
    expect(rest.status).toBe(206);
    expect(rest.headers.get('cache-control')).toContain('immutable');
    expect(hash('sha256', Buffer.concat([start, await bytes(rest)]))).toBe(
      packSha256,
    );
    expect(await json('/cities/tokyo/restaurants')).toMatchObject([
      { priceYen: 500 },
    ]);
  });

  it('answers 404 for a pruned version', async () => {
    await publish(500);
    await rm(join(server.dataDir, 'cities/tokyo/1'), { recursive: true });
    expect(await json('/cities/tokyo/pack?version=1')).toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses a range past the end', async () => {
    const response = await get('/cities/tokyo/pack?version=1', {
      range: 'bytes=99999999-',
    });
    expect(response.status).toBe(416);
  });

  it.each([
    ['/cities/atlantis/restaurants', 404],
    ['/cities/constructor/pack', 404],
    ['/cities/..%2Fcities%2Ftokyo/pack', 404],
    ['/cities/tokyo/pack?version=2', 404],
    ['/cities/tokyo/pack?version=../1', 422],
    ['/cities/tokyo/restaurants?format=xml', 422],
  ])('refuses %s with %i, for no cache to keep', async (path, status) => {
    const response = await get(path);
    expect(response.status).toBe(status);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  it('is served without the database', async () => {
    await server.db.destroy();
    expect(await tokyo()).toMatchObject({ datasetVersion: 1 });
    expect(await json('/cities/tokyo/restaurants')).toEqual([diner]);
    expect((await get('/cities/tokyo/pack')).status).toBe(200);
  });
});
