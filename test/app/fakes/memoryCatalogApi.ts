import {
  CITY_FACTS,
  cityBounds,
  encodeCityColumns,
  unpublishedCity,
  type City,
  type Report,
  type Restaurant,
} from '@cheap-eats/domain';
import { ApiError } from '@services/api/ApiError';

/** Serves cities without packs, unless `publish` is told of one. */
export function createMemoryCatalogApi(isOffline = () => false) {
  const cities = new Map(
    CITY_FACTS.map(facts => [facts.id, unpublishedCity(facts)]),
  );
  const restaurantsByCity = new Map<string, Restaurant[]>();

  function answer(request: string) {
    api.requests.push(request);
    if (isOffline()) {
      throw ApiError.unreachable('The phone is offline');
    }
    if (api.failure) {
      throw api.failure;
    }
  }

  const api = {
    requests: [] as string[],
    reports: [] as Report[],
    /** While set, every call rejects with it. */
    failure: null as ApiError | null,

    publish(cityId: string, restaurants: Restaurant[], extras?: Partial<City>) {
      const city = cities.get(cityId)!;
      restaurantsByCity.set(cityId, restaurants);
      cities.set(cityId, {
        ...city,
        bbox: cityBounds(city, restaurants),
        restaurantCount: restaurants.length,
        datasetVersion: city.datasetVersion + 1,
        ...extras,
      });
    },

    async listCities() {
      answer('cities');
      return [...cities.values()];
    },
    async fetchCityColumns(cityId: string) {
      answer(`restaurants of ${cityId}`);
      return encodeCityColumns({
        cityId,
        version: cities.get(cityId)!.datasetVersion,
        restaurants: restaurantsByCity.get(cityId) ?? [],
      });
    },
    packUrl: (cityId: string, version: number) =>
      `memory://cities/${cityId}/pack?version=${version}`,
    async sendReport(report: Report) {
      answer('report');
      api.reports.push(report);
    },
  };
  return api;
}
