import { VectorTile } from '@mapbox/vector-tile';
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { PbfReader, PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';
import vtPbf from 'vt-pbf';
import type { TileAddress } from '../../server/src/features/publishing/tileCover.ts';
import type { TileSource } from '../../server/src/features/publishing/tileSource.ts';

type Layers = Record<string, Record<string, string | number | boolean>[]>;

/** A vector tile with one point for each set of properties. */
export function encodeTile(layers: Layers): Uint8Array {
  const entries = Object.entries(layers).map(([name, features]) => [
    name,
    {
      features: features.map((tags, at) => ({
        type: 1,
        geometry: [[at, 7]],
        tags,
      })),
    },
  ]);
  return vtPbf.fromGeojsonVt(Object.fromEntries(entries), { version: 2 });
}

export function decodeTile(tile: Uint8Array): Layers {
  const layers = Object.entries(new VectorTile(new PbfReader(tile)).layers);
  return Object.fromEntries(
    layers.map(([name, layer]) => [
      name,
      Array.from(
        { length: layer.length },
        (_, at) => layer.feature(at).properties,
      ),
    ]),
  );
}

const streetTile = encodeTile({
  transportation: [{ class: 'primary' }],
  building: [{ render_height: 30 }],
});

/** A base map with a street and a building in every tile. */
export const makeTileSource = (
  overrides: Partial<TileSource> = {},
): TileSource => ({
  fingerprint: 'first survey',
  credit: '© Test Streets',
  minZoom: 13,
  maxZoom: 14,
  read: async () => streetTile,
  ...overrides,
});

function encodeDirectory(entries: Entry[]) {
  const writer = new PbfWriter();
  const varints = [
    entries.length,
    ...entries.map(
      (entry, at) => entry.tileId - (entries[at - 1]?.tileId ?? 0),
    ),
    ...entries.map(entry => entry.runLength),
    ...entries.map(entry => entry.length),
    ...entries.map(entry => entry.offset + 1),
  ];
  varints.forEach(value => writer.writeVarint(value));
  return gzipSync(writer.finish());
}

/** Saves some tiles as a PMTiles 3 archive, since the library only reads. */
export async function writePmtiles(
  path: string,
  source: TileSource,
  addresses: TileAddress[],
  metadata: object = { attribution: source.credit },
) {
  const inOrder = [...addresses].sort(
    (a, b) => zxyToTileId(...a) - zxyToTileId(...b),
  );
  const tiles: Buffer[] = [];
  const entries: Entry[] = [];
  let offset = 0;
  for (const address of inOrder) {
    const tile = gzipSync((await source.read(...address)) ?? '');
    tiles.push(tile);
    entries.push({
      tileId: zxyToTileId(...address),
      offset,
      length: tile.length,
      runLength: 1,
    });
    offset += tile.length;
  }

  const leaf = encodeDirectory(entries);
  const sections = [
    encodeDirectory([
      { tileId: 0, offset: 0, length: leaf.length, runLength: 0 },
    ]),
    gzipSync(JSON.stringify(metadata)),
    leaf,
    Buffer.concat(tiles),
  ];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let start = header.length;
  sections.forEach(({ length }, at) => {
    header.writeBigUInt64LE(BigInt(start), 8 + at * 16);
    header.writeBigUInt64LE(BigInt(length), 16 + at * 16);
    start += length;
  });
  const { minZoom, maxZoom } = source;
  header.set(
    [Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom],
    97,
  );
  await writeFile(path, [header, ...sections]);
}
