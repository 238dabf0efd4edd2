import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, it } from 'vitest';
import { decodeTile, encodeTile } from '../../../../test/support/tiles.ts';
import { trimTile } from './trimTile.ts';

const tile = encodeTile({
  building: [{ render_height: 30 }],
  transportation_name: [
    { 'name:fr': 'Avenue Meiji', class: 'primary', name: '明治通り' },
    { oneway: true },
    { name: '昭和通り', ref: 202, class: 'primary', 'name:en': 'Showa-dori' },
  ],
});

it('keeps only the layers and properties that are drawn', () => {
  expect(decodeTile(trimTile(tile, 14))).toEqual({
    transportation_name: [
      { class: 'primary', name: '明治通り' },
      {},
      { class: 'primary', name: '昭和通り', 'name:en': 'Showa-dori' },
    ],
  });
  expect(Buffer.from(trimTile(tile, 14)).includes('Avenue')).toBe(false);
});

it('leaves geometry as it was', () => {
  const geometryOf = bytes =>
    new VectorTile(new PbfReader(bytes)).layers.transportation_name
      .feature(2)
      .toGeoJSON(0, 0, 0).geometry;
  expect(geometryOf(trimTile(tile, 14))).toEqual(geometryOf(tile));
});

it('keeps side streets and their names for the zooms that can show them', () => {
  const streets = [{ class: 'primary' }, { class: 'minor' }];
  const layers = { transportation: streets, transportation_name: streets };
  const full = encodeTile({
    ...layers,
    transportation: [{ class: 'ferry' }, ...streets],
  });
  expect(decodeTile(trimTile(full, 14))).toEqual(layers);
  expect(decodeTile(trimTile(full, 12))).toEqual({ transportation: streets });
  expect(decodeTile(trimTile(full, 11))).toEqual({
    transportation: [{ class: 'primary' }],
  });
});
