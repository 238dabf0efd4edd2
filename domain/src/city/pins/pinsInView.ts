import type { LatLng } from '../../records/index.ts';
import type { Integers } from '../columns/cells.ts';
import { valueAt } from '../columns/shared.ts';
import type { CityIndex } from '../openCity.ts';
import {
  cellsInView,
  levelsOut,
  worldPositions,
  type Viewport,
} from './grid.ts';

/** The room that a label such as "¥390 +24" takes, in screen points. */
const PILL_WIDTH = 84;
const PILL_HEIGHT = 32;

/** A group of places, standing where its cheapest does. */
export interface Pin extends LatLng {
  row: number;
  priceYen: number;
  hasCondition: boolean;
  /** Includes the cheapest. */
  count: number;
  rows: number[];
}

function cheapestOf(rows: number[], prices: Integers): number {
  let cheapest = rows[0]!;
  let lowest = prices[cheapest]!;
  for (let i = 1, size = rows.length; i < size; i++) {
    const row = rows[i]!;
    const price = prices[row]!;
    if (price <= lowest && (price < lowest || row < cheapest)) {
      cheapest = row;
      lowest = price;
    }
  }
  return cheapest;
}

/** Where a pin's label stands, in screen points. */
interface Pill {
  x: number;
  y: number;
}

function firstCovered(pills: Pill[], { x, y }: Pill): number {
  const top = y - PILL_HEIGHT;
  const bottom = y + PILL_HEIGHT;
  return pills.findIndex(
    pill =>
      pill.y > top && pill.y < bottom && Math.abs(pill.x - x) < PILL_WIDTH,
  );
}

/**
 * One pin for each grid cell, cheapest first. A cell whose pill would cover a
 * cheaper one joins that pin. Ties go by row, so the user's walk moves no pin.
 */
export function pinsInView(
  { columns }: CityIndex,
  rows: Uint32Array,
  viewport: Viewport,
): Pin[] {
  const { lat, lng, priceYen, offer } = columns.places;
  const { priceCondition } = columns.offers;
  const { x, y } = worldPositions(columns);
  const scale = 2 ** levelsOut(viewport.zoom);

  const groups = cellsInView(columns, rows, viewport)
    .map(members => ({ row: cheapestOf(members, priceYen), members }))
    .sort((a, b) => priceYen[a.row]! - priceYen[b.row]! || a.row - b.row);

  const pins: Pin[] = [];
  const pills: Pill[] = [];
  for (const { row, members } of groups) {
    const pill = { x: x[row]! / scale, y: y[row]! / scale };
    const covered = pins[firstCovered(pills, pill)];
    if (covered) {
      covered.rows = covered.rows.concat(members);
      covered.count += members.length;
    } else {
      pills.push(pill);
      pins.push({
        row,
        lat: lat[row]!,
        lng: lng[row]!,
        priceYen: priceYen[row]!,
        hasCondition: valueAt(priceCondition, offer[row]!) !== null,
        count: members.length,
        rows: members,
      });
    }
  }
  return pins;
}
