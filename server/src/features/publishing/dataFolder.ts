import { join } from 'node:path';
import type { Encoding } from './encodings.ts';
import type { ListFormat } from './listFormats.ts';

const ENDINGS: Record<Encoding, string> = {
  br: '.json.br',
  gzip: '.json.gz',
  identity: '.json',
};

export const PACK_FILE = 'pack.zip';

export const listFile = (format: ListFormat, encoding: Encoding) =>
  format + ENDINGS[encoding];

export const indexPath = (dataDir: string) => join(dataDir, 'index.json');

export const cityFolder = (dataDir: string, cityId: string) =>
  join(dataDir, 'cities', cityId);

export const versionFolder = (
  dataDir: string,
  cityId: string,
  version: number,
) => join(cityFolder(dataDir, cityId), String(version));
