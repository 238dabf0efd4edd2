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

/** The rows of sorted pairs. Those that the rounding left level go by `compare`. */
function rowsOf(pairs: Int32Array, compare: (a: number, b: number) => number) {
  const size = pairs.length / 2;
  const rows = new Uint32Array(size);
  for (let i = 0, half = 0; i < size; i++, half += 2) {
    rows[i] = pairs[half]!;
    if (pairs[half + 1] === pairs[half + 3]) {
      const first = i;
      for (; pairs[half + 1] === pairs[half + 3]; half += 2) {
        rows[++i] = pairs[half + 2]!;
      }
      rows.subarray(first, i + 1).sort(compare);
    }
  }
  return rows;
}

/** Every row by distance, then by row. */
export const nearestFirst = rememberLast(
  (city: CityTables, lat: number, lng: number) => {
    const origin = { lat, lng };
    const meters = (row: number) =>
      haversineMeters(origin, positionAt(city, row));
    const exactly = (a: number, b: number) => meters(a) - meters(b) || a - b;
    return rowsOf(sortedPairs(city, origin), exactly);
  },
);
