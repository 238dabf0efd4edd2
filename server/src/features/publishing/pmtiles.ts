import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { PMTiles, TileType, type Source } from 'pmtiles';
import { z } from 'zod';
import { OperatorError } from '../../OperatorError.ts';
import type { TileSource } from './tileSource.ts';

const metadataSchema = z.object({
  attribution: z
    .string()
    .default('© OpenMapTiles © OpenStreetMap contributors'),
  vector_layers: z.array(z.object({ id: z.string() })).optional(),
});

async function readRange(path: string, position: number, length: number) {
  const file = await open(path);
  try {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, position);
    return bytes.slice(0, bytesRead);
  } finally {
    await file.close();
  }
}

const fileSource = (path: string): Source => ({
  getKey: () => path,
  getBytes: async (offset, length) => ({
    data: (await readRange(path, offset, length)).buffer,
  }),
});

/** Archives give their attribution as HTML. */
const toPlainText = (html: string) =>
  html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&amp;', '&')
    .replace(/\s+/g, ' ')
    .trim();

const refuse =
  (path: string) =>
  (error: Error): never => {
    throw new OperatorError(
      `Cannot read the base map ${path} (${error.message}). Set BASEMAP_PATH to a PMTiles archive; docs/packs.md says how to make one.`,
    );
  };

async function readArchive(path: string): Promise<TileSource> {
  const archive = new PMTiles(fileSource(path));
  const header = await archive.getHeader();
  if (header.tileType !== TileType.Mvt) {
    throw new Error('it holds no vector tiles');
  }
  const metadata = metadataSchema.parse(await archive.getMetadata());
  if (metadata.vector_layers?.every(({ id }) => id !== 'transportation')) {
    throw new Error('its tiles are not in the OpenMapTiles schema');
  }
  const lastByte = header.tileDataOffset + (header.tileDataLength ?? 0) - 1;
  if ((await readRange(path, lastByte, 1)).length === 0) {
    throw new Error('it is cut short');
  }

  // Hashing gigabytes would outlast the publish. The directories stand in for
  // the tiles, since they hold the compressed length of every one.
  const hash = createHash('sha256');
  for (const [offset, length] of [
    [header.rootDirectoryOffset, header.rootDirectoryLength],
    [header.leafDirectoryOffset, header.leafDirectoryLength ?? 0],
    [header.jsonMetadataOffset, header.jsonMetadataLength],
  ] as const) {
    hash.update(await readRange(path, offset, length));
  }

  return {
    fingerprint: hash.digest('hex'),
    credit: toPlainText(metadata.attribution),
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
    async read(zoom, x, y) {
      const tile = await archive.getZxy(zoom, x, y).catch(refuse(path));
      return tile && new Uint8Array(tile.data);
    },
  };
}

export const openPmtiles = (path: string) =>
  readArchive(path).catch(refuse(path));
