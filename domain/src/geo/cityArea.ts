import { cityCenter, PACK_FORMAT } from '../records/index.ts';
import type { BoundingBox, City, CityFacts, LatLng } from '../records/index.ts';
import { boxAround, boxHolds, joinBoxes } from './boxes.ts';
import { haversineMeters } from './distance.ts';

const CENTER_MARGIN_METERS = 2500;
const PLACE_MARGIN_METERS = 1000;

const roundDown = (degrees: number) => Math.floor(degrees * 1e5) / 1e5;
const roundUp = (degrees: number) => Math.ceil(degrees * 1e5) / 1e5;

/** Rounded outwards to about a metre, so that it is short to store and send. */
export function cityBounds(
  city: CityFacts,
  places: readonly LatLng[],
): BoundingBox {
  const [west, south, east, north] = places.reduce(
    (box, place) => joinBoxes(box, boxAround(place, PLACE_MARGIN_METERS)),
    boxAround(cityCenter(city), CENTER_MARGIN_METERS),
  );
  return [roundDown(west), roundDown(south), roundUp(east), roundUp(north)];
}

/** Where several cities hold the position: the current one, else the nearest. */
export function cityAt(
  position: LatLng,
  cities: readonly City[],
  currentCityId?: string | null,
): City | undefined {
  const metersTo = (city: City) => haversineMeters(position, cityCenter(city));
  const holding = cities
    .filter(city => boxHolds(city.bbox, position))
    .sort((a, b) => metersTo(a) - metersTo(b));
  return holding.find(city => city.id === currentCityId) ?? holding[0];
}

export const unpublishedCity = (facts: CityFacts): City => ({
  ...facts,
  bbox: cityBounds(facts, []),
  restaurantCount: 0,
  datasetVersion: 0,
  packSizeBytes: 0,
  packSha256: null,
  packFormat: PACK_FORMAT,
  notice: null,
  credits: [],
});
