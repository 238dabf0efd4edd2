import { CITY_FACTS, type Restaurant } from '@cheap-eats/domain';
import type { TileSource } from '../../server/src/features/publishing/tileSource.ts';
import { districtsOf } from './districts.ts';
import { sampleCity } from './sampleCity.ts';
import { readStreets } from './streets.ts';

const NATIONWIDE_COUNTS = {
  ...Object.fromEntries(
    CITY_FACTS.map(city => [city.id, 30 + Math.round(city.population / 2700)]),
  ),
  tokyo: 8000,
};

interface SampleCatalogOptions {
  seed?: number;
  /** Where given, places stand beside its streets. */
  tileSource?: TileSource;
  /** How many places each city gets. By default, every city by its size. */
  counts?: Record<string, number>;
}

export async function sampleCatalog({
  seed = 1,
  tileSource,
  counts = NATIONWIDE_COUNTS,
}: SampleCatalogOptions = {}): Promise<Restaurant[]> {
  const cities: Restaurant[][] = [];
  for (const city of CITY_FACTS) {
    const count = counts[city.id];
    if (count) {
      const streets =
        tileSource && (await readStreets(tileSource, districtsOf(city)));
      cities.push(sampleCity({ cityId: city.id, count, seed, streets }));
    }
  }
  return cities.flat();
}
