import { PACK_ENTRIES } from '@cheap-eats/domain';
import type { FilePath, FileRoot } from '@services/files';
import type { Placement, Release } from '../records';

export const DOWNLOADS_FOLDER = 'cache/downloads';

const nameOf = ({ cityId, version, sha256 }: Release) =>
  `${cityId}-${version}-${sha256.slice(0, 8)}`;

export const packsFolder = (root: FileRoot) => `${root}/packs` as const;

export const folderOf = ({ root, release }: Placement) =>
  `${packsFolder(root)}/${nameOf(release)}` as const;

export const entryOf = (
  pack: Placement,
  entry: keyof typeof PACK_ENTRIES,
): FilePath => `${folderOf(pack)}/${PACK_ENTRIES[entry]}`;

export const archiveOf = (release: Release): FilePath =>
  `${DOWNLOADS_FOLDER}/${nameOf(release)}.zip`;

export const pieceOf = (release: Release): FilePath =>
  `${DOWNLOADS_FOLDER}/${nameOf(release)}.piece`;
