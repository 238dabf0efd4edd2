import { haversineMeters, onGlobe } from '../geo/distance.ts';
import type { LatLng } from '../records/index.ts';
import { positionAt } from './columns/decode.ts';
import type { CityTables } from './columns/parse.ts';
import { rememberLast } from './rememberLast.ts';

const globePoints = rememberLast((city: CityTables) => {
  const xs = new Float64Array(city.size);
  const ys = new Float64Array(city.size);
  const zs = new Float64Array(city.size);
  for (let row = 0; row < city.size; row++) {
    const { x, y, z } = onGlobe(positionAt(city, row));
    xs[row] = x;
    ys[row] = y;
    zs[row] = z;
  }
  return { xs, ys, zs };
});

/**
 * Pairs of a row and its rounded distance, nearest first. Read as one 64-bit
 * number, a pair has its distance in the high half (phones are little-endian),
 * so the built-in sort needs no comparator, which would cost ten times as much.
 */
function sortedPairs(city: CityTables, origin: LatLng): Int32Array {
  const { xs, ys, zs } = globePoints(city);
  const { x, y, z } = onGlobe(origin);
  const keys = new Float64Array(city.size);
  const pairs = new Int32Array(keys.buffer);
  const asFloats = new Float32Array(keys.buffer);
  for (let row = 0, half = 0, size = city.size; row < size; row++) {
    const dx = xs[row]! - x;
    const dy = ys[row]! - y;
    const dz = zs[row]! - z;
    pairs[half++] = row;
    asFloats[half++] = dx * dx + dy * dy + dz * dz;
  }
  keys.sort();
  return pairs;
}

/** Every row by distance, then by row. */
export const nearestFirst = rememberLast(
  (city: CityTables, lat: number, lng: number) => {
    const origin = { lat, lng };
    const meters = (row: number) =>
      haversineMeters(origin, positionAt(city, row));
    const exactly = (a: number, b: number) => meters(a) - meters(b) || a - b;

    const pairs = sortedPairs(city, origin);
    const rows = new Uint32Array(city.size);
    for (let i = 0, half = 0, tieStart = 0, size = city.size; i < size;) {
      rows[i++] = pairs[half++]!;
      if (pairs[half++] !== pairs[half + 1]) {
        if (i - tieStart > 1) {
          rows.subarray(tieStart, i).sort(exactly);
        }
        tieStart = i;
      }
    }
    return rows;
  },
);
