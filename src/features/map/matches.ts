import {
  haversineMeters,
  type CityIndex,
  type LatLng,
} from '@cheap-eats/domain';

export interface Matches {
  /** Absent until the city has loaded. */
  index: CityIndex | undefined;
  rows: Uint32Array;
}

export function nearestOf(
  index: CityIndex,
  rows: Iterable<number>,
  from: LatLng,
) {
  const { lat, lng } = index.columns.places;
  let nearest: (LatLng & { row: number; meters: number }) | undefined;
  for (const row of rows) {
    const point = { lat: lat[row]!, lng: lng[row]! };
    const meters = haversineMeters(from, point);
    if (!nearest || meters < nearest.meters) {
      nearest = { ...point, row, meters };
    }
  }
  return nearest;
}
