import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, it } from 'vitest';
import { drawTile } from './drawTile.ts';

const [x, y] = [14552, 6451];

const open = (...address) =>
  new VectorTile(new PbfReader(drawTile(...address)));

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

it('draws the same bytes every time', () => {
  expect(drawTile(14, x, y)).toEqual(drawTile(14, x, y));
});

it('has streets, blocks, parks, a river and names', () => {
  const layers = [y, y + 1].flatMap(row =>
    Object.keys(open(14, x, row).layers),
  );

  expect([...new Set(layers)].sort()).toEqual([
    'landcover',
    'landuse',
    'place',
    'transportation',
    'water',
  ]);
});

it.each([10, 11, 12, 13, 14])(
  'joins every road across tiles at zoom %i',
  zoom => {
    const [column, row] = [x, y].map(value =>
      Math.floor(value / 2 ** (14 - zoom)),
    );
    const leaving = crossings(open(zoom, column, row), 4096);

    expect(leaving.length).toBeGreaterThan(5);
    expect(crossings(open(zoom, column + 1, row), 0)).toEqual(leaving);
  },
);
