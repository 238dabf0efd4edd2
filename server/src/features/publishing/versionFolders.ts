import { readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '../../clock.ts';
import {
  cityFolder,
  listFile,
  PACK_FILE,
  versionFolder,
} from './dataFolder.ts';
import { ENCODINGS } from './encodings.ts';
import { unlessMissing } from './files.ts';
import { LIST_FORMATS } from './listFormats.ts';

/** Lets a download that was under way, or paused, finish. */
const KEEP_RETIRED_MS = 7 * DAY_MS;

const LIST_FILES = LIST_FORMATS.flatMap(format =>
  ENCODINGS.map(encoding => listFile(format, encoding)),
);

export async function versionsOnDisk(dataDir: string, cityId: string) {
  const names = await unlessMissing(readdir(cityFolder(dataDir, cityId)));
  return (names ?? []).filter(name => /^[1-9]\d*$/.test(name)).map(Number);
}

export async function isComplete(folder: string, packSizeBytes: number) {
  const names = await unlessMissing(readdir(folder));
  const pack = await unlessMissing(stat(join(folder, PACK_FILE)));
  return (
    pack?.size === packSizeBytes &&
    LIST_FILES.every(name => names?.includes(name))
  );
}

/** A folder's modification time records when it stopped being served. */
export async function retire(folder: string) {
  const now = new Date();
  await unlessMissing(utimes(folder, now, now));
}

export async function pruneRetired(
  dataDir: string,
  cityId: string,
  servedVersion: number,
) {
  for (const version of await versionsOnDisk(dataDir, cityId)) {
    const folder = versionFolder(dataDir, cityId, version);
    const { mtimeMs } = await stat(folder);
    if (version !== servedVersion && Date.now() - mtimeMs > KEEP_RETIRED_MS) {
      await rm(folder, { recursive: true });
    }
  }
}
