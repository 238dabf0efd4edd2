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

/**
 * One pin for each grid cell, cheapest first. A cell whose pill would cover a
 * cheaper one joins that pin. Ties go by row, so the user's walk moves no pin.
 */
export function pinsInView(
  { columns }: CityIndex,
  rows: Uint32Array,
  viewport: Viewport,
): Pin[] {
  const { lat, lng, priceYen, priceCondition } = columns.places;
  const { x, y } = worldPositions(columns);
  const pillWidth = PILL_WIDTH * 2 ** levelsOut(viewport.zoom);
  const pillHeight = PILL_HEIGHT * 2 ** levelsOut(viewport.zoom);

  const groups = cellsInView(columns, rows, viewport)
    .map(members => ({ row: cheapestOf(members, priceYen), members }))
    .sort((a, b) => priceYen[a.row]! - priceYen[b.row]! || a.row - b.row);

  const pins: Pin[] = [];
  for (const { row, members } of groups) {
    const covered = pins.find(
      pin =>
        Math.abs(y[pin.row]! - y[row]!) < pillHeight &&
        Math.abs(x[pin.row]! - x[row]!) < pillWidth,
    );
    if (covered) {
      covered.rows = covered.rows.concat(members);
      covered.count += members.length;
    } else {
      pins.push({
        row,
        lat: lat[row]!,
        lng: lng[row]!,
        priceYen: priceYen[row]!,
        hasCondition: valueAt(priceCondition, row) !== null,
        count: members.length,
        rows: members,
      });
    }
  }
  return pins;
}
