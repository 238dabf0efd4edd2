import type { Bilingual, BoundingBox, LatLng } from './basics.ts';
import { cityTable } from './cityTable.ts';

export interface CityFacts {
  id: string;
  nameEn: string;
  nameJa: string;
  nameKana: string;
  prefectureEn: string;
  prefectureJa: string;
  centerLat: number;
  centerLng: number;
  /** From the 2020 census. */
  population: number;
}

export interface City extends CityFacts {
  bbox: BoundingBox;
  restaurantCount: number;
  /** 0 until the city is first published. */
  datasetVersion: number;
  packSizeBytes: number;
  packSha256: string | null;
  packFormat: number;
  /** The publisher's words about this data, such as that it is a sample. */
  notice: Bilingual | null;
  /** The sources of its restaurants and streets. */
  credits: string[];
}

/** The covered cities, from north to south. */
export const CITY_FACTS: readonly CityFacts[] = cityTable.map(row => ({
  id: row[0],
  nameEn: row[1],
  nameJa: row[2],
  nameKana: row[3],
  prefectureEn: row[4],
  prefectureJa: row[5],
  centerLat: row[6],
  centerLng: row[7],
  population: row[8],
}));

export const DEFAULT_CITY_ID = 'tokyo';

const factsById = new Map(CITY_FACTS.map(city => [city.id, city]));

export const findCityFacts = (id: string) => factsById.get(id);

export const cityCenter = (city: CityFacts): LatLng => ({
  lat: city.centerLat,
  lng: city.centerLng,
});
