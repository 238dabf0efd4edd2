import { haversineMeters, onGlobe } from '../geo/distance.ts';
import type { LatLng } from '../records/index.ts';
import { positionAt } from './columns/decode.ts';
import type { CityTables } from './columns/parse.ts';
import { rememberLast } from './rememberLast.ts';

/**
 * A key is this plus 1 minus the cosine of the angle to the origin. The floor
 * keeps a 32-bit key's steps coarser than the error in that cosine, so keys
 * that are two steps apart are certainly in the right order.
 */
const LEAST_KEY = 1e-7;

// Plain arrays: with no JIT they are quicker to read than typed ones.
const globePoints = rememberLast((city: CityTables) => {
  const points = city.places.id.map((_, row) => onGlobe(positionAt(city, row)));
  return {
    xs: points.map(point => point.x),
    ys: points.map(point => point.y),
    zs: points.map(point => point.z),
  };
});

/** Each row, followed by room for its key. */
const blankPairs = rememberLast(({ size }: CityTables) => {
  const pairs = new Int32Array(size * 2);
  for (let row = 0; row < size; row++) {
    pairs[row * 2] = row;
  }
  return pairs;
});

/**
 * Pairs of a row and its key, nearest first. Read as one 64-bit number, a pair
 * has its key in the high half (phones are little-endian), so the built-in
 * sort needs no comparator, which would cost ten times as much.
 */
function sortedPairs(city: CityTables, origin: LatLng): Int32Array {
  const { xs, ys, zs } = globePoints(city);
  const { x, y, z } = onGlobe(origin);
  const top = 1 + LEAST_KEY;
  const pairs = blankPairs(city).slice();
  const keys = new Float32Array(pairs.buffer).subarray(1);
  for (let row = 0, size = city.size; row < size; row++) {
    keys[row * 2] = top - xs[row]! * x - ys[row]! * y - zs[row]! * z;
  }
  new Float64Array(pairs.buffer).sort();
  return pairs;
}

/** The rows of sorted pairs. Those whose keys are too close to call go by `compare`. */
function rowsOf(pairs: Int32Array, compare: (a: number, b: number) => number) {
  const size = pairs.length / 2;
  const rows = new Uint32Array(size);
  const steps = pairs.subarray(1);
  const closeRuns = new Map<number, number>();
  for (let i = 0, first = 0, previous = 0; i < size; i++) {
    rows[i] = pairs[i * 2]!;
    const step = steps[i * 2]!;
    if (step - 1 > previous) {
      first = i;
    } else {
      closeRuns.set(first, i + 1);
    }
    previous = step;
  }
  for (const [first, end] of closeRuns) {
    rows.subarray(first, end).sort(compare);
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
