import { packManifestSchema } from '@cheap-eats/domain';
import type { Files } from '@services/files';
import type { InstalledPack } from '../records';
import { entryIn, hashStartOf, packsFolder } from './paths';

type FoundPack = Omit<InstalledPack, 'downloadedAt'>;

async function describeFolder(files: Files, name: string): Promise<FoundPack> {
  const folder = `${packsFolder('kept')}/${name}` as const;
  const { cityId, version, format, notice, credits, tiles } =
    packManifestSchema.parse(await files.readJson(entryIn(folder, 'manifest')));
  // The true sizes were only in the lost pointer.
  const bytes = await files.sizeOf(entryIn(folder, 'restaurants'));
  const sha256 = hashStartOf(name);
  return {
    root: 'kept',
    release: { cityId, version, format, sha256, sizeBytes: bytes },
    unpackedBytes: bytes,
    notice,
    credits,
    tiles,
  };
}

/** The downloads on the disk, oldest version first. A folder with no manifest is none. */
export async function findKeptPacks(files: Files): Promise<FoundPack[]> {
  const names = await files.list(packsFolder('kept'));
  const found = await Promise.all(
    names.map(name => describeFolder(files, name).catch(() => [])),
  );
  return found.flat().sort((a, b) => a.release.version - b.release.version);
}
