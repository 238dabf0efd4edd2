import type { LatLng } from '@cheap-eats/domain';

/** Places for the previewed phone to stand. */
export const STANDPOINTS = {
  'Tokyo Station': { lat: 35.6812, lng: 139.7671 },
  'Shinjuku Station': { lat: 35.6896, lng: 139.7006 },
  'Yokohama Station': { lat: 35.4658, lng: 139.6223 },
  'Kyoto Station': { lat: 34.9858, lng: 135.7588 },
  'Osaka Station': { lat: 34.7025, lng: 135.4959 },
  'Hakata Station': { lat: 33.5897, lng: 130.4207 },
  'Sapporo Station': { lat: 43.0687, lng: 141.3508 },
  'Mount Fuji': { lat: 35.3606, lng: 138.7274 },
  Paris: { lat: 48.8566, lng: 2.3522 },
} satisfies Record<string, LatLng>;
