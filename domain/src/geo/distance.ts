import type { LatLng } from '../records/index.ts';

const { asin, atan2, cos, sin, sqrt } = Math;

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** The pace that Japanese property listings use. */
const WALKING_METERS_PER_MINUTE = 80;
/** Streets are longer than the straight line. */
const DETOUR_FACTOR = 1.25;

/** The point on a globe of radius 1. */
export function onGlobe({ lat, lng }: LatLng) {
  const fromAxis = cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxis * cos(lng * RADIANS_PER_DEGREE),
    y: fromAxis * sin(lng * RADIANS_PER_DEGREE),
    z: sin(lat * RADIANS_PER_DEGREE),
  };
}

/** The haversine of an angle is the square of half its chord. */
export function haversineMeters(from: LatLng, to: LatLng): number {
  const a = onGlobe(from);
  const b = onGlobe(to);
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dz = b.z - a.z;
  const halfChord = sqrt(dx * dx + dy * dy + dz * dz) / 2;
  return 2 * EARTH_RADIUS_METERS * asin(Math.min(1, halfChord));
}

/** The direction to set off in, clockwise from north: 0 up to 360. */
export function bearingDegrees(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngGap = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = sin(lngGap) * cos(toLat);
  const north =
    cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(lngGap);
  return (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** An estimate from the straight-line distance, rounded up. */
export const walkingMinutes = (meters: number) =>
  Math.max(1, Math.ceil((meters * DETOUR_FACTOR) / WALKING_METERS_PER_MINUTE));
