import { PACK_FORMAT } from '@cheap-eats/domain';
import { join } from 'node:path';
import type { Db } from '../../database/tables.ts';
import { listedPlaces } from '../catalog/index.ts';
import {
  buildCity,
  creditsOf,
  inputDigestOf,
  type CityInput,
} from './buildCity.ts';
import { recordVersion, type CityVersion } from './cityVersions.ts';
import { versionFolder } from './dataFolder.ts';
import { writeAtomically } from './files.ts';
import type { Edition } from './servedIndex.ts';
import { isComplete, versionsOnDisk } from './versionFolders.ts';

export interface CityPlan extends CityInput {
  served: Edition | undefined;
}

/**
 * The latest version, if its input is today's and the folder has not moved on
 * without it, as happens when the database is restored from a backup.
 */
function reusableVersion(city: CityPlan): CityVersion | undefined {
  const { latest, served } = city;
  if (latest?.input_digest !== inputDigestOf(city)) {
    return undefined;
  }
  const isOvertaken =
    served &&
    served.datasetVersion >= latest.version &&
    served.packSha256 !== latest.pack_sha256;
  return isOvertaken ? undefined : latest;
}

export async function isUpToDate(dataDir: string, city: CityPlan) {
  const { facts, served, latest } = city;
  if (!served) {
    return !latest && city.restaurantCount === 0;
  }
  const folder = versionFolder(dataDir, facts.id, served.datasetVersion);
  return (
    reusableVersion(city)?.pack_sha256 === served.packSha256 &&
    isComplete(folder, served.packSizeBytes)
  );
}

/** Keeps the latest number only for the very same bytes. */
async function buildAndNumber(db: Db, dataDir: string, city: CityPlan) {
  const places = await listedPlaces(db, city.facts.id);

  const reusable = reusableVersion(city);
  if (reusable) {
    const rebuilt = await buildCity(city, places, reusable.version);
    if (rebuilt.row.pack_sha256 === reusable.pack_sha256) {
      return rebuilt;
    }
  }

  const highest = Math.max(
    city.latest?.version ?? 0,
    city.served?.datasetVersion ?? 0,
    ...(await versionsOnDisk(dataDir, city.facts.id)),
  );
  const built = await buildCity(city, places, highest + 1);
  // Taken before any file bears it, so that a crash cannot free the number.
  await recordVersion(db, built.row, built.snapshot);
  return built;
}

/** Puts a city's files on disk. Nothing serves them until the index says so. */
export async function prepareCity(db: Db, dataDir: string, city: CityPlan) {
  const { row, files, tileCount } = await buildAndNumber(db, dataDir, city);
  const folder = versionFolder(dataDir, row.city_id, row.version);
  await Promise.all(
    Object.entries(files).map(([name, bytes]) =>
      writeAtomically(join(folder, name), bytes),
    ),
  );
  const edition: Edition = {
    bbox: row.bbox,
    restaurantCount: row.restaurant_count,
    datasetVersion: row.version,
    packSizeBytes: row.pack_size_bytes,
    packSha256: row.pack_sha256,
    packFormat: PACK_FORMAT,
    notice: city.notice,
    credits: creditsOf(city),
  };
  return { cityId: row.city_id, edition, tileCount };
}

export type PublishedCity = Awaited<ReturnType<typeof prepareCity>>;
