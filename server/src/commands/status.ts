import { japanDate } from '@cheap-eats/domain';
import type { Db } from '../database/tables.ts';
import { priceAgesByCity } from '../features/catalog/index.ts';
import {
  hasEdits,
  readCityDrafts,
  readServedIndex,
  restorableVersions,
  type CityDraft,
  type ServedIndex,
} from '../features/publishing/index.ts';
import { listOpenReports } from '../features/reports/index.ts';
import { readSettings, settingsSchema } from '../settings.ts';
import { toCityId } from './arguments.ts';
import { count, megabytes, print, printTable } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

async function printCities(db: Db, served: ServedIndex) {
  const ages = await priceAgesByCity(db, Date.now());
  const cities = (await readCityDrafts(db)).filter(
    city => city.restaurantCount > 0 || city.latest,
  );
  const isWaiting = (city: CityDraft) =>
    hasEdits(city) ||
    city.latest?.pack_sha256 !== served[city.facts.id]?.packSha256;

  printTable(
    ['city', 'places', 'median age', 'oldest', 'old prices', 'version', ''],
    cities.map(city => {
      const { id } = city.facts;
      const age = ages.get(id);
      return [
        id,
        city.restaurantCount,
        age ? count(age.medianDays, 'day') : '',
        age ? count(age.oldestDays, 'day') : '',
        age?.oldCount ?? 0,
        served[id]?.datasetVersion ?? 0,
        isWaiting(city) ? 'to publish' : '',
      ];
    }),
  );
  const places = cities.reduce((sum, city) => sum + city.restaurantCount, 0);
  const waiting = cities.filter(isWaiting);
  const reports = await listOpenReports(db);
  print('');
  print(
    `${count(places, 'place')}, ${count(waiting.length, 'city', 'cities')} to publish, ${count(reports.length, 'open report')}.`,
  );
}

async function printVersions(db: Db, served: ServedIndex, cityId: string) {
  const versions = await restorableVersions(db, cityId);
  if (versions.length === 0) {
    print(`${cityId} has never been published.`);
    return;
  }
  printTable(
    ['version', 'made', 'places', 'pack', ''],
    versions.map(row => [
      row.version,
      japanDate(row.created_at.getTime()),
      row.restaurant_count,
      megabytes(row.pack_size_bytes),
      row.version === served[cityId]?.datasetVersion ? 'served' : '',
    ]),
  );
}

export default async function status(city: string | undefined) {
  const cityId = city && toCityId(city);
  const settings = readSettings(settingsSchema.pick({ DATA_DIR: true }));
  const served = await readServedIndex(settings.DATA_DIR);
  await withDatabase(db =>
    cityId ? printVersions(db, served, cityId) : printCities(db, served),
  );
}
