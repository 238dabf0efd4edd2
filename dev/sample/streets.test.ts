import { expect, test } from 'vitest';
import vtPbf from 'vt-pbf';
import {
  worldX,
  worldY,
} from '../../server/src/features/publishing/tileCover.ts';
import { sampleCatalog } from './index.ts';

const counts = { naha: 300 };

const road = (y, tags) => ({
  type: 2,
  tags,
  geometry: [
    [
      [0, y],
      [4096, y],
    ],
  ],
});

// In every tile, three kinds of road run from the sea in its west half to the land in its east.
// prettier-ignore
const coastTile = vtPbf.fromGeojsonVt({
  water: { features: [{ type: 3, tags: {}, geometry: [[[0, 0], [2048, 0], [2048, 4096], [0, 4096], [0, 0]]] }] },
  transportation: {
    features: Array.from({ length: 16 }, (_, row) => [
      road(row * 256 + 40, { class: 'minor' }),
      road(row * 256 + 120, { class: 'motorway' }),
      road(row * 256 + 200, { class: 'minor', brunnel: 'tunnel' }),
    ]).flat(),
  },
});

const inTile = world => ((world * 2 ** 14) % 1) * 4096;

test('places stand on land, beside an ordinary street', async () => {
  const places = await sampleCatalog({
    counts,
    tileSource: { read: async () => coastTile },
  });
  expect(places).toHaveLength(300);
  for (const { lat, lng } of places) {
    expect(inTile(worldX(lng))).toBeGreaterThan(2047);
    expect(Math.abs((inTile(worldY(lat)) % 256) - 40)).toBeCloseTo(20.5, 0);
  }
});

test('a city that the base map leaves out still gets its places', async () => {
  const places = await sampleCatalog({
    counts,
    tileSource: { read: async () => undefined },
  });
  expect(new Set(places.map(({ lat, lng }) => `${lat} ${lng}`)).size).toBe(300);
});
