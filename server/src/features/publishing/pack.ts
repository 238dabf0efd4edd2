import {
  boxAround,
  PACK_ENTRIES,
  type LatLng,
  type PackManifest,
} from '@cheap-eats/domain';
import { zipSync } from 'fflate';
import { tileCover } from './tileCover.ts';
import type { TileSource } from './tileSource.ts';
import { trimTile } from './trimTile.ts';

export const PACK_COVER = {
  metersRoundPlaces: 1000,
  metersRoundCenter: 2500,
  minZoom: 8,
  maxZoom: 14,
};

interface PackContents {
  manifest: Omit<PackManifest, 'tiles'>;
  columns: Uint8Array;
  center: LatLng;
  places: LatLng[];
}

async function cutTiles({ center, places }: PackContents, source: TileSource) {
  const zooms = {
    minZoom: Math.max(source.minZoom, PACK_COVER.minZoom),
    maxZoom: Math.min(source.maxZoom, PACK_COVER.maxZoom),
  };
  const areas = [
    boxAround(center, PACK_COVER.metersRoundCenter),
    ...places.map(place => boxAround(place, PACK_COVER.metersRoundPlaces)),
  ];
  const entries: Record<string, Uint8Array> = {};
  for (const address of tileCover(areas, zooms)) {
    const tile = await source.read(...address);
    if (tile) {
      const name = PACK_ENTRIES.tiles.replace('{z}/{x}/{y}', address.join('/'));
      entries[name] = trimTile(tile, address[0]);
    }
  }
  return { entries, description: { ...zooms, credit: source.credit } };
}

/** The same contents always give the same bytes. */
export async function buildPack(
  contents: PackContents,
  source: TileSource | null,
) {
  const tiles = source && (await cutTiles(contents, source));
  const manifest: PackManifest = {
    ...contents.manifest,
    tiles: tiles?.description ?? null,
  };
  const zip = zipSync(
    {
      [PACK_ENTRIES.manifest]: Buffer.from(JSON.stringify(manifest)),
      [PACK_ENTRIES.restaurants]: contents.columns,
      ...tiles?.entries,
    },
    // Zip stores local time, so a local date reads the same in every zone.
    { mtime: new Date(2000, 0, 1, 12) },
  );
  return { zip, tileCount: Object.keys(tiles?.entries ?? {}).length };
}
