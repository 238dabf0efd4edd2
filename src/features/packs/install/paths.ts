import { PACK_ENTRIES } from '@cheap-eats/domain';
import type { FilePath, FileRoot } from '@services/files';
import type { Placement, Release } from '../records';

export const DOWNLOADS_FOLDER = 'cache/downloads';

const HASH_DIGITS = 8;

const nameOf = ({ cityId, version, sha256 }: Release) =>
  `${cityId}-${version}-${sha256.slice(0, HASH_DIGITS)}`;

export const hashStartOf = (name: string) => name.slice(-HASH_DIGITS);

export const packsFolder = (root: FileRoot) => `${root}/packs` as const;

export const folderOf = ({ root, release }: Placement) =>
  `${packsFolder(root)}/${nameOf(release)}` as const;

export const entryIn = (
  folder: FilePath,
  entry: keyof typeof PACK_ENTRIES,
): FilePath => `${folder}/${PACK_ENTRIES[entry]}`;

export const archiveOf = (release: Release): FilePath =>
  `${DOWNLOADS_FOLDER}/${nameOf(release)}.zip`;

export const pieceOf = (release: Release): FilePath =>
  `${DOWNLOADS_FOLDER}/${nameOf(release)}.piece`;
