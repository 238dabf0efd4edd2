import type { BoundingBox, LatLng } from '../records/index.ts';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './distance.ts';

export const boxHolds = (
  [west, south, east, north]: BoundingBox,
  { lat, lng }: LatLng,
) => lng >= west && lng <= east && lat >= south && lat <= north;

export function boxAround({ lat, lng }: LatLng, meters: number): BoundingBox {
  const latMargin = meters / METERS_PER_DEGREE;
  const lngMargin = latMargin / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin];
}

export const joinBoxes = (a: BoundingBox, b: BoundingBox): BoundingBox => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];
