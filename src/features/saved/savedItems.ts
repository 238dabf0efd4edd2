import {
  haversineMeters,
  type CityIndex,
  type LatLng,
  type SavedPlace,
} from '@cheap-eats/domain';

export type SavedItem =
  | { kind: 'city'; key: string; cityId: string; count: number }
  | {
      kind: 'place';
      key: string;
      save: SavedPlace;
      first: boolean;
      last: boolean;
    };

/** City by city, the chosen one first, and otherwise nearest first. */
export function listSavedItems(
  saves: Iterable<SavedPlace>,
  origin: LatLng,
  currentCityId: string,
): SavedItem[] {
  const nearestFirst = Array.from(saves, save => ({
    save,
    meters: haversineMeters(origin, save),
  })).sort(
    (a, b) =>
      a.meters - b.meters ||
      (a.save.restaurantId < b.save.restaurantId ? -1 : 1),
  );

  const byCity = new Map<string, SavedPlace[]>([[currentCityId, []]]);
  for (const { save } of nearestFirst) {
    const inCity = byCity.get(save.cityId) ?? [];
    inCity.push(save);
    byCity.set(save.cityId, inCity);
  }

  return Array.from(byCity)
    .filter(([, inCity]) => inCity.length > 0)
    .flatMap(([cityId, inCity]): SavedItem[] => [
      { kind: 'city', key: `city ${cityId}`, cityId, count: inCity.length },
      ...inCity.map((save, index): SavedItem => ({
        kind: 'place',
        key: save.restaurantId,
        save,
        first: index === 0,
        last: index === inCity.length - 1,
      })),
    ]);
}

/** A pack older than the save may simply not know the place yet. */
export function lookUpSave(save: SavedPlace, city: CityIndex | undefined) {
  const row = city?.rowOf(save.restaurantId);
  if (city && row !== undefined) {
    return { place: city.restaurantAt(row), isDelisted: false };
  }
  return {
    place: save,
    isDelisted: !!city && city.version > save.datasetVersion,
  };
}
