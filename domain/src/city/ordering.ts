import { metersFrom, walkingMinutes } from '../geo/distance.ts';
import { MAX_PRICE_YEN } from '../records/index.ts';
import type { FilterState, LatLng } from '../records/index.ts';
import type { CityColumns } from './columns/schema.ts';
import { countLeading } from './countLeading.ts';
import { rememberLast } from './rememberLast.ts';

const FARTHEST_METERS = 21_000_000;

/**
 * Rows by distance, then by row. A comparator would cost ten times as much as
 * the built-in numeric sort, so each key holds a rounded distance above its row.
 */
function sortByDistance(meters: Float64Array): Uint32Array {
  const { floor } = Math;
  const size = meters.length;
  const stepsPerMeter = Number.MAX_SAFE_INTEGER / size / FARTHEST_METERS;
  const keys = new Float64Array(size);
  for (let row = 0; row < size; row++) {
    keys[row] = floor(meters[row]! * stepsPerMeter) * size + row;
  }
  keys.sort();

  const rows = new Uint32Array(size);
  for (let i = 0; i < size; i++) {
    const row = keys[i]! % size;
    // Step back past any row that the rounding put ahead of this one.
    let place = i;
    for (; place > 0 && meters[rows[place - 1]!]! > meters[row]!; place--) {
      rows[place] = rows[place - 1]!;
    }
    rows[place] = row;
  }
  return rows;
}

const measureFrom = rememberLast(
  ({ size, places }: CityColumns, originLat: number, originLng: number) => {
    const { lat, lng } = places;
    const metersTo = metersFrom(originLat, originLng);
    const meters = new Float64Array(size);
    for (let row = 0; row < size; row++) {
      meters[row] = metersTo(lat[row]!, lng[row]!);
    }
    return { meters, nearestFirst: sortByDistance(meters) };
  },
);

/** A counting sort of the first `count` rows. Equal prices keep their order. */
const sortByPrice = rememberLast(
  (rows: Uint32Array, count: number, prices: number[]) => {
    const nextPlace = new Uint32Array(MAX_PRICE_YEN + 2);
    for (let i = 0; i < count; i++) {
      nextPlace[prices[rows[i]!]! + 1]!++;
    }
    for (let price = 1; price <= MAX_PRICE_YEN; price++) {
      nextPlace[price]! += nextPlace[price - 1]!;
    }
    const sorted = new Uint32Array(count);
    for (let i = 0; i < count; i++) {
      const row = rows[i]!;
      sorted[nextPlace[prices[row]!]!++] = row;
    }
    return sorted;
  },
);

/** The rows within the walk limit, in the chosen order. Shared: do not change it. */
export function rowsInOrder(
  city: CityColumns,
  origin: LatLng,
  { sort, maxWalkMinutes }: FilterState,
): Uint32Array {
  const { meters, nearestFirst } = measureFrom(city, origin.lat, origin.lng);
  const inReach = countLeading(
    city.size,
    i =>
      walkingMinutes(meters[nearestFirst[i]!]!) <= (maxWalkMinutes ?? Infinity),
  );
  return sort === 'nearest'
    ? nearestFirst.subarray(0, inReach)
    : sortByPrice(nearestFirst, inReach, city.places.priceYen);
}
