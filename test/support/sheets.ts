import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import {
  readCatalogFiles,
  type ReadOptions,
} from '../../server/src/features/sheets/index.ts';

const NOW = Date.parse('2027-01-05T03:00:00Z');

export const exampleFile = (name: string) =>
  join(import.meta.dirname, '../../docs/examples', name);

/** A file that lasts until the end of the test. */
export function scratchFile(
  name: string,
  content: string | Uint8Array = '',
): string {
  const folder = mkdtempSync(join(tmpdir(), 'sheets-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

export async function readFiles(
  paths: string[],
  options: Partial<ReadOptions> = {},
) {
  const files = await readCatalogFiles(paths, { now: NOW, ...options });
  return {
    ...files,
    restaurants: files.listings.map(listing => listing.restaurant),
  };
}
