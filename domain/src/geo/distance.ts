import type { LatLng } from '../records/index.ts';

const { asin, atan2, cos, sin, sqrt } = Math;

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** The pace that Japanese property listings use. */
const WALKING_METERS_PER_MINUTE = 80;
/** Streets are longer than the straight line. */
const DETOUR_FACTOR = 1.25;

/** Measures the haversine distance from one origin to any number of points. */
export function metersFrom(originLat: number, originLng: number) {
  const halfRadians = RADIANS_PER_DEGREE / 2;
  const cosOrigin = cos(originLat * RADIANS_PER_DEGREE);
  const diameter = 2 * EARTH_RADIUS_METERS;

  return (lat: number, lng: number) => {
    const north = sin((lat - originLat) * halfRadians);
    const east = sin((lng - originLng) * halfRadians);
    const haversine =
      north * north + cosOrigin * cos(lat * RADIANS_PER_DEGREE) * east * east;
    return diameter * asin(haversine < 1 ? sqrt(haversine) : 1);
  };
}

export const haversineMeters = (from: LatLng, to: LatLng) =>
  metersFrom(from.lat, from.lng)(to.lat, to.lng);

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
