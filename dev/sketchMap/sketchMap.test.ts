import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, it } from 'vitest';
import { sketchMap } from './index.ts';

const [x, y] = [14552, 6451];

const open = async (...address) =>
  new VectorTile(new PbfReader(await sketchMap.read(...address)));

/** Where the tile's roads and rails cross an upright line, from the top down. */
function crossings({ layers: { transportation } }, edge) {
  return Array.from({ length: transportation.length }, (_, at) =>
    transportation.feature(at).loadGeometry(),
  )
    .flat()
    .flatMap(line => line.slice(1).map((to, at) => [line[at], to]))
    .filter(([from, to]) => from.x < edge !== to.x < edge)
    .map(
      ([from, to]) =>
        from.y + ((to.y - from.y) * (edge - from.x)) / (to.x - from.x),
    )
    .sort((a, b) => a - b);
}

it('draws the same bytes every time', async () => {
  expect(await sketchMap.read(14, x, y)).toEqual(
    await sketchMap.read(14, x, y),
  );
});

it('has streets, blocks, parks, a river and names', async () => {
  const { layers } = await open(13, 7276, 3225);

  expect(Object.keys(layers).sort()).toEqual([
    'landcover',
    'landuse',
    'place',
    'transportation',
    'water',
  ]);
});

it.each([10, 11, 12, 13, 14])(
  'joins every road across tiles at zoom %i',
  async zoom => {
    const [column, row] = [x, y].map(value =>
      Math.floor(value / 2 ** (14 - zoom)),
    );
    const leaving = crossings(await open(zoom, column, row), 4096);

    expect(leaving.length).toBeGreaterThan(5);
    expect(crossings(await open(zoom, column + 1, row), 0)).toEqual(leaving);
  },
);
