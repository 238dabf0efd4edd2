import type { Db } from '../../database/tables.ts';
import { withCatalogLock } from '../catalog/index.ts';
import { readCityDrafts, type CityDraft } from './cityDrafts.ts';
import { versionFolder } from './dataFolder.ts';
import { refuseLargeDrops } from './dropGuard.ts';
import {
  isUpToDate,
  prepareCity,
  type CityPlan,
  type PublishedCity,
} from './prepareCity.ts';
import { readServedIndex, writeServedIndex } from './servedIndex.ts';
import type { TileSource } from './tileSource.ts';
import { pruneRetired, retire } from './versionFolders.ts';

export interface PublishProgress extends PublishedCity {
  done: number;
  total: number;
}

export interface PublishOptions {
  db: Db;
  dataDir: string;
  /** Null publishes packs without streets. */
  tileSource: TileSource | null;
  /** Lets a city lose over a fifth of its places. */
  allowDrop?: boolean;
  onProgress?: (progress: PublishProgress) => void;
}

/** The caller holds the catalogue's lock. */
export async function publishDrafts(
  drafts: CityDraft[],
  { db, dataDir, tileSource, allowDrop, onProgress }: PublishOptions,
): Promise<PublishedCity[]> {
  const index = await readServedIndex(dataDir);
  const changed: CityPlan[] = [];
  for (const draft of drafts) {
    const city = { ...draft, tileSource, served: index[draft.facts.id] };
    if (!(await isUpToDate(dataDir, city))) {
      changed.push(city);
    }
  }
  if (!allowDrop) {
    refuseLargeDrops(changed);
  }

  const published: PublishedCity[] = [];
  for (const city of changed) {
    const prepared = await prepareCity(db, dataDir, city);
    const { cityId, edition } = prepared;
    if (city.served) {
      await retire(versionFolder(dataDir, cityId, city.served.datasetVersion));
    }
    index[cityId] = edition;
    published.push(prepared);
    onProgress?.({
      ...prepared,
      done: published.length,
      total: changed.length,
    });
  }
  if (published.length > 0) {
    await writeServedIndex(dataDir, index);
  }

  for (const [cityId, edition] of Object.entries(index)) {
    await pruneRetired(dataDir, cityId, edition.datasetVersion);
  }
  return published;
}

/** Gives each changed city a new version, and switches them all at once. */
export const publishCatalog = (options: PublishOptions) =>
  withCatalogLock(options.db, async db =>
    publishDrafts(await readCityDrafts(db), { ...options, db }),
  );
