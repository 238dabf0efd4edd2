import type { City, Report } from '@cheap-eats/domain';
import type { HttpClient } from './httpClient';

const CITY_DOWNLOAD_TIMEOUT_MS = 60_000;

/** Everything that needs no account. No call carries a position. */
export interface CatalogApi {
  listCities(): Promise<City[]>;
  /** A city's restaurants in the column format, still to be checked. */
  fetchCityColumns(cityId: string): Promise<unknown>;
  packUrl(cityId: string, version: number): string;
  sendReport(report: Report): Promise<void>;
}

export const createCatalogApi = (http: HttpClient): CatalogApi => ({
  listCities: () => http.request('GET', '/cities'),
  fetchCityColumns: cityId =>
    http.request('GET', `/cities/${cityId}/restaurants?format=columns`, {
      timeoutMs: CITY_DOWNLOAD_TIMEOUT_MS,
    }),
  packUrl: (cityId, version) =>
    `${http.baseUrl}/cities/${cityId}/pack?version=${version}`,
  sendReport: report => http.request('POST', '/reports', { body: report }),
});
