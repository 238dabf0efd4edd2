import {
  CityDataError,
  openCity,
  PACK_FORMAT,
  packManifestSchema,
} from '@cheap-eats/domain';
import type { Files } from '@services/files';
import type { InstalledPack, Placement } from '../records';
import { fetchArchive, type FetchOptions } from './fetchArchive';
import { PackError } from './PackError';
import { archiveOf, entryIn, folderOf } from './paths';

/** Left free, so that a download never takes the room that saves need. */
const SPARE_BYTES = 5_000_000;

/** A generous guess, for before the archive can be measured. */
const UNPACKED_BYTES_PER_BYTE = 3;

async function requireSpace(files: Files, bytes: number) {
  const missingBytes = bytes + SPARE_BYTES - (await files.freeBytes());
  if (missingBytes > 0) {
    throw new PackError('noSpace', missingBytes);
  }
}

export const readPackIndex = async (files: Files, pack: Placement) =>
  openCity(await files.readJson(entryIn(folderOf(pack), 'restaurants')));

/** Android purges file by file, oldest first, and these two are unpacked first. */
export async function isPackOnDisk(files: Files, pack: Placement) {
  const folder = folderOf(pack);
  return (
    (await files.sizeOf(entryIn(folder, 'manifest'))) > 0 &&
    (await files.sizeOf(entryIn(folder, 'restaurants'))) > 0
  );
}

/** Reads the pack as the app will, so that an unreadable one replaces nothing. */
async function checkedManifest(files: Files, pack: Placement) {
  try {
    await readPackIndex(files, pack);
    const manifest = await files.readJson(entryIn(folderOf(pack), 'manifest'));
    return packManifestSchema.parse(manifest);
  } catch (error) {
    throw new PackError(
      error instanceof CityDataError ? error.reason : 'damaged',
    );
  }
}

/** Puts a verified pack in a folder of its own. Nothing installed is touched. */
export async function installPack(
  files: Files,
  placement: Placement,
  options: FetchOptions,
): Promise<Omit<InstalledPack, 'downloadedAt'>> {
  const { release, root } = placement;
  const archive = archiveOf(release);
  const folder = folderOf(placement);
  if (release.format > PACK_FORMAT) {
    throw new PackError('newerFormat');
  }

  const toFetch = release.sizeBytes - (await files.sizeOf(archive));
  const toUnpack = release.sizeBytes * UNPACKED_BYTES_PER_BYTE;
  await requireSpace(files, toFetch + toUnpack);
  await fetchArchive(files, release, options);
  if ((await files.sha256(archive)) !== release.sha256) {
    await files.remove(archive);
    throw new PackError('damaged');
  }

  const unpackedBytes = await files.unzippedSize(archive);
  await requireSpace(files, unpackedBytes);
  await files.makeFolder(folder);
  await files.unzip(archive, folder);
  const { notice, credits, tiles } = await checkedManifest(files, placement);
  return { release, root, unpackedBytes, notice, credits, tiles };
}
