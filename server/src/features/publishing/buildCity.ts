import { cityBounds, cityCenter, PACK_FORMAT } from '@cheap-eats/domain';
import { hash } from 'node:crypto';
import type { StoredPlace } from '../catalog/index.ts';
import type { CityDraft } from './cityDrafts.ts';
import { toSnapshot, type CityVersion } from './cityVersions.ts';
import { listFile, PACK_FILE } from './dataFolder.ts';
import { ENCODINGS, inEveryEncoding } from './encodings.ts';
import { formatList } from './listFormats.ts';
import { buildPack, PACK_COVER } from './pack.ts';
import type { TileSource } from './tileSource.ts';
import { DRAWN } from './trimTile.ts';

export interface CityInput extends CityDraft {
  tileSource: TileSource | null;
}

export const creditsOf = ({ credits, tileSource }: CityInput) => [
  ...new Set(tileSource ? [...credits, tileSource.credit] : credits),
];

/** Covers the formats and the cut too, so that changing them republishes. */
export function inputDigestOf(city: CityInput): string {
  const noPlaces = { cityId: city.facts.id, version: 0, restaurants: [] };
  const input = [
    city.dataDigest,
    city.notice,
    creditsOf(city),
    cityCenter(city.facts),
    city.tileSource?.fingerprint,
    formatList(noPlaces, 'columns').toString(),
    PACK_FORMAT,
    PACK_COVER,
    DRAWN,
  ];
  return hash('sha256', JSON.stringify(input));
}

/** Makes one version's files in memory. */
export async function buildCity(
  city: CityInput,
  places: StoredPlace[],
  version: number,
) {
  const cityId = city.facts.id;
  const restaurants = places.map(place => place.restaurant);
  const list = { cityId, version, restaurants };
  const columns = formatList(list, 'columns');
  const manifest = {
    format: PACK_FORMAT,
    cityId,
    version,
    restaurantCount: restaurants.length,
    bbox: cityBounds(city.facts, restaurants),
    notice: city.notice,
    credits: creditsOf(city),
  };
  const center = cityCenter(city.facts);

  // The first three compress on other threads while this one cuts tiles.
  const [encodedRecords, encodedColumns, snapshot, pack] = await Promise.all([
    inEveryEncoding(formatList(list, 'records')),
    inEveryEncoding(columns),
    toSnapshot(places),
    buildPack(
      { manifest, columns, center, places: restaurants },
      city.tileSource,
    ),
  ]);

  const files: Record<string, Uint8Array> = { [PACK_FILE]: pack.zip };
  for (const encoding of ENCODINGS) {
    files[listFile('records', encoding)] = encodedRecords[encoding];
    files[listFile('columns', encoding)] = encodedColumns[encoding];
  }
  const row: CityVersion = {
    city_id: cityId,
    version,
    data_digest: city.dataDigest,
    input_digest: inputDigestOf(city),
    restaurant_count: restaurants.length,
    bbox: manifest.bbox,
    pack_size_bytes: pack.zip.length,
    pack_sha256: hash('sha256', pack.zip),
  };
  return { row, snapshot, files, tileCount: pack.tileCount };
}
