import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../database/tables.ts';
import { OperatorError } from '../../OperatorError.ts';
import {
  changesOf,
  editCatalog,
  followMenus,
  listedPlaces,
  readMenus,
  withCatalogLock,
  writePlaces,
  type StoredPlace,
} from '../catalog/index.ts';
import { hasEdits, readCityDrafts, type CityDraft } from './cityDrafts.ts';
import { fromSnapshot } from './cityVersions.ts';
import { publishDrafts, type PublishOptions } from './publishCatalog.ts';

interface RollbackOptions extends Omit<PublishOptions, 'allowDrop'> {
  cityId: string;
  /** By default, the newest version whose restaurants differ from today's. */
  toVersion?: number;
}

async function readDraft(db: Db, cityId: string): Promise<CityDraft> {
  const drafts = await readCityDrafts(db);
  const draft = drafts.find(({ facts }) => facts.id === cityId);
  if (!draft?.latest) {
    throw new OperatorError(`${cityId} has never been published.`);
  }
  return draft;
}

async function findTarget(db: Db, city: CityDraft, toVersion?: number) {
  const { id, nameEn } = city.facts;
  if (!toVersion && hasEdits(city)) {
    throw new OperatorError(
      `${nameEn} has unpublished edits, which a rollback discards. To go on, name a version with --to; the latest is ${city.latest?.version}.`,
    );
  }
  const target = await db
    .selectFrom('city_versions')
    .select(['version', 'snapshot'])
    .where('city_id', '=', id)
    .where(where =>
      toVersion
        ? where('version', '=', toVersion)
        : where('data_digest', '<>', city.dataDigest),
    )
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!target?.snapshot) {
    const wanted = toVersion ? `version ${toVersion}` : 'earlier data';
    throw new OperatorError(
      `${nameEn} has no ${wanted} to go back to. "status ${id}" lists its versions.`,
    );
  }
  return { version: target.version, places: fromSnapshot(target.snapshot) };
}

async function restore(db: Db, cityId: string, places: StoredPlace[]) {
  const restoredIds = new Set(places.map(place => place.restaurant.id));
  const addedSince = (await listedPlaces(db, cityId))
    .filter(place => !restoredIds.has(place.restaurant.id))
    .map((place): StoredPlace => ({ ...place, status: 'removed' }));
  const rewrites = await writePlaces(db, [...places, ...addedSince]);
  return rewrites.flatMap(changesOf);
}

/** Menus belong to no one city, so a rollback leaves them as they are. */
async function chainsAtOddsWith(db: Db, places: StoredPlace[]) {
  const follow = followMenus(await readMenus(db));
  const chains = places
    .filter(
      place => !isDeepStrictEqual(follow(place).restaurant, place.restaurant),
    )
    .flatMap(place => place.restaurant.chain ?? []);
  return [...new Set(chains)];
}

/** Restores a city's rows and publishes them as a new version, since phones only move forward. */
export function rollBackCity({
  cityId,
  toVersion,
  ...options
}: RollbackOptions) {
  return withCatalogLock(options.db, async db => {
    const { version, places } = await findTarget(
      db,
      await readDraft(db, cityId),
      toVersion,
    );
    const changes = await editCatalog(db, transaction =>
      restore(transaction, cityId, places),
    );
    await publishDrafts([await readDraft(db, cityId)], {
      ...options,
      db,
      allowDrop: true,
    });
    return {
      restoredVersion: version,
      changes,
      chainsAtOdds: await chainsAtOddsWith(db, places),
    };
  });
}
