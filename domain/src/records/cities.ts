import { z } from 'zod';
import { bilingualSchema, boundingBoxSchema, type LatLng } from './basics.ts';
import { cityTable } from './cityTable.ts';

export const DEFAULT_CITY_ID = 'tokyo';

const cityFactsSchema = z.object({
  // It becomes part of addresses and folder names.
  id: z.string().regex(/^[a-z0-9-]+$/),
  nameEn: z.string(),
  nameJa: z.string(),
  nameKana: z.string(),
  prefectureEn: z.string(),
  prefectureJa: z.string(),
  centerLat: z.number(),
  centerLng: z.number(),
  /** From the 2020 census. */
  population: z.int(),
});
export type CityFacts = z.infer<typeof cityFactsSchema>;

const citySchema = cityFactsSchema.extend({
  bbox: boundingBoxSchema,
  restaurantCount: z.int(),
  /** 0 until the city is first published. */
  datasetVersion: z.int(),
  packSizeBytes: z.int(),
  packSha256: z.string().nullable(),
  packFormat: z.int(),
  /** The publisher's words about this data, such as that it is a sample. */
  notice: bilingualSchema.nullable(),
  /** The sources of its restaurants and streets. */
  credits: z.array(z.string()),
});
export type City = z.infer<typeof citySchema>;

export const cityListSchema = z
  .array(citySchema)
  .refine(cities => cities.some(city => city.id === DEFAULT_CITY_ID));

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

const factsById = new Map(CITY_FACTS.map(city => [city.id, city]));

export const findCityFacts = (id: string) => factsById.get(id);

export const cityCenter = (city: CityFacts): LatLng => ({
  lat: city.centerLat,
  lng: city.centerLng,
});
