import type { FilterState, LatLng } from '../records/index.ts';
import { instantInJapan } from '../time/index.ts';
import type { CityIndex } from './openCity.ts';
import { rowsInOrder } from './ordering.ts';
import { searchRows } from './searchRows.ts';
import { filterRows } from './traits.ts';

export interface MealQuery {
  filters: FilterState;
  /** Where distances are measured from. */
  origin: LatLng;
  now: number;
  text?: string;
}

/** The instant at which the filters want to be served, or null for any time. */
function servingInstant({ openAt, openNow }: FilterState, now: number) {
  if (openAt) {
    return instantInJapan(openAt.date, openAt.time);
  }
  return openNow ? now : null;
}

/** The rows that match, sorted, with full ties in id order. Shared: do not change it. */
export function findMeals(
  { columns }: CityIndex,
  { filters, origin, now, text }: MealQuery,
): Uint32Array {
  const ordered = rowsInOrder(columns, origin, filters);
  const instant = servingInstant(filters, now);
  const rows = text ? searchRows(columns, ordered, text) : ordered;
  return filterRows(columns, rows, filters, instant);
}
