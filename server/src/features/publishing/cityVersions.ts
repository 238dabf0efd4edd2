import type { Selectable } from 'kysely';
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import type { Db } from '../../database/tables.ts';
import type { StoredPlace } from '../catalog/index.ts';
import type { CityVersionsTable } from '../catalog/tables.ts';

const SNAPSHOTS_PER_CITY = 20;

export type CityVersion = Omit<
  Selectable<CityVersionsTable>,
  'snapshot' | 'created_at'
>;

export const toSnapshot = (places: StoredPlace[]) =>
  promisify(gzip)(JSON.stringify(places));

export const fromSnapshot = (snapshot: Buffer): StoredPlace[] =>
  JSON.parse(gunzipSync(snapshot).toString());

export async function latestVersions(db: Db) {
  const rows = await db
    .selectFrom('city_versions')
    .distinctOn('city_id')
    .select([
      'city_id',
      'version',
      'data_digest',
      'input_digest',
      'restaurant_count',
      'bbox',
      'pack_size_bytes',
      'pack_sha256',
    ])
    .orderBy('city_id')
    .orderBy('version', 'desc')
    .execute();
  return new Map<string, CityVersion>(rows.map(row => [row.city_id, row]));
}

export function recordVersion(db: Db, row: CityVersion, snapshot: Buffer) {
  return db.transaction().execute(async transaction => {
    await transaction
      .insertInto('city_versions')
      .values({ ...row, snapshot })
      .execute();
    await transaction
      .updateTable('city_versions')
      .set({ snapshot: null })
      .where('city_id', '=', row.city_id)
      .where('version', '<=', row.version - SNAPSHOTS_PER_CITY)
      .where('snapshot', 'is not', null)
      .execute();
    await transaction
      .updateTable('restaurants')
      .set({ last_listed_version: row.version, published_as: null })
      .where('city_id', '=', row.city_id)
      .where('status', '=', 'listed')
      .execute();
  });
}

/** The versions that a city can go back to, newest first. */
export const restorableVersions = (db: Db, cityId: string) =>
  db
    .selectFrom('city_versions')
    .select(['version', 'created_at', 'restaurant_count', 'pack_size_bytes'])
    .where('city_id', '=', cityId)
    .where('snapshot', 'is not', null)
    .orderBy('version', 'desc')
    .execute();
