import { boxAround, haversineMeters, joinBoxes } from '../../geo/index.ts';
import type { BoundingBox } from '../../records/index.ts';
import { positionAt } from '../columns/decode.ts';
import type { CityIndex } from '../openCity.ts';
import type { Pin } from './pinsInView.ts';

const BUILDING_METERS = 25;

interface PinGroup {
  /** Cheapest first. */
  rows: number[];
  bbox: BoundingBox;
  /** Zooming in would hardly part them, so list them instead. */
  sharesBuilding: boolean;
}

export function pinGroup({ columns }: CityIndex, pin: Pin): PinGroup {
  const { priceYen } = columns.places;
  const points = pin.rows.map(row => positionAt(columns, row));
  return {
    rows: [...pin.rows].sort((a, b) => priceYen[a]! - priceYen[b]! || a - b),
    bbox: points.map(point => boxAround(point, 0)).reduce(joinBoxes),
    sharesBuilding: points.every(
      point => haversineMeters(pin, point) <= BUILDING_METERS,
    ),
  };
}
