import { haversineMeters, walkingMinutes } from '../geo/distance.ts';
import { MAX_PRICE_YEN } from '../records/index.ts';
import type { FilterState, LatLng } from '../records/index.ts';
import type { Integers } from './columns/cells.ts';
import { positionAt } from './columns/decode.ts';
import type { CityTables } from './columns/parse.ts';
import { countLeading } from './countLeading.ts';
import { nearestFirst } from './nearestFirst.ts';
import { rememberLast } from './rememberLast.ts';

/** A counting sort of the first `count` rows. Equal prices keep their order. */
const sortByPrice = rememberLast(
  (rows: Uint32Array, count: number, prices: Integers) => {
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
  city: CityTables,
  origin: LatLng,
  { sort, maxWalkMinutes }: FilterState,
): Uint32Array {
  const rows = nearestFirst(city, origin.lat, origin.lng);
  const walkTo = (row: number) =>
    walkingMinutes(haversineMeters(origin, positionAt(city, row)));
  const inReach = maxWalkMinutes
    ? countLeading(rows.length, i => walkTo(rows[i]!) <= maxWalkMinutes)
    : rows.length;
  return sort === 'nearest'
    ? rows.subarray(0, inReach)
    : sortByPrice(rows, inReach, city.places.priceYen);
}
