import { CITY_FACTS, unpublishedCity, type City } from '@cheap-eats/domain';
import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  indexPath,
  listFile,
  versionFolder,
} from '../publishing/dataFolder.ts';
import { inEveryEncoding, type Encoding } from '../publishing/encodings.ts';
import { formatList, type ListFormat } from '../publishing/listFormats.ts';
import { readServedIndex } from '../publishing/servedIndex.ts';
import type { PreparedJson } from './sendJson.ts';

interface ServedCity extends Record<ListFormat, PreparedJson> {
  version: number;
}

/** Everything that one state of the index serves. */
export interface Storefront {
  cityList: PreparedJson;
  cities: Map<string, ServedCity>;
}

function fromMemory(body: Buffer): PreparedJson {
  let encoded: ReturnType<typeof inEveryEncoding> | undefined;
  return {
    tag: hash('sha256', body),
    read: async encoding =>
      (await (encoded ??= inEveryEncoding(body)))[encoding],
  };
}

function listOf(dataDir: string, city: City, format: ListFormat): PreparedJson {
  const { id: cityId, datasetVersion: version } = city;
  if (version === 0) {
    return fromMemory(formatList({ cityId, version, restaurants: [] }, format));
  }
  const pathOf = (encoding: Encoding) =>
    join(versionFolder(dataDir, cityId, version), listFile(format, encoding));
  const kept: Partial<Record<Encoding, Buffer>> = {};
  return {
    tag: `${city.packSha256}-${format}`,
    // Plain files are large and seldom asked for, so they stay on disk.
    read: async encoding =>
      encoding === 'identity'
        ? (await open(pathOf(encoding))).createReadStream()
        : (kept[encoding] ??= await readFile(pathOf(encoding))),
  };
}

async function loadStorefront(dataDir: string): Promise<Storefront> {
  const index = await readServedIndex(dataDir);
  const cities = CITY_FACTS.map(facts => ({
    ...unpublishedCity(facts),
    ...index[facts.id],
  }));
  const serve = (city: City): ServedCity => ({
    version: city.datasetVersion,
    records: listOf(dataDir, city, 'records'),
    columns: listOf(dataDir, city, 'columns'),
  });
  return {
    cityList: fromMemory(Buffer.from(JSON.stringify(cities))),
    cities: new Map(cities.map(city => [city.id, serve(city)])),
  };
}

/**
 * Looks at the index's stamp, since file watchers miss changes on a folder that
 * machines share. Requests that arrive together share one look.
 */
export function followStorefront(dataDir: string): () => Promise<Storefront> {
  const path = indexPath(dataDir);
  let loaded: { stamp: string; storefront: Storefront } | undefined;
  let sharedLook: Promise<Storefront> | undefined;

  async function look() {
    setImmediate(() => (sharedLook = undefined));
    // A trip through the thread pool would cost more than the call itself.
    const file = statSync(path, { throwIfNoEntry: false });
    const stamp = `${file?.ino} ${file?.mtimeMs}`;
    if (loaded?.stamp !== stamp) {
      loaded = { stamp, storefront: await loadStorefront(dataDir) };
    }
    return loaded.storefront;
  }

  return () => (sharedLook ??= look());
}
