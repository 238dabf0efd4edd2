import { FILE_ROOTS, type FilePath, type Files } from '@services/files';
import type { PacksState } from '../packsSlice';
import type { FaultReason, Transfer } from '../records';
import { archiveOf, DOWNLOADS_FOLDER, folderOf, packsFolder } from './paths';

const SWEPT_FOLDERS = [
  ...FILE_ROOTS.map(packsFolder),
  DOWNLOADS_FOLDER,
] as const;

/** After these, the pieces that arrived are still good. */
const NETWORK_FAULTS: FaultReason[] = [
  'connection',
  'stalled',
  'cutShort',
  'intercepted',
  'server',
];

const canResume = ({ fault }: Transfer) =>
  !fault || NETWORK_FAULTS.includes(fault.reason);

function pathsInUse(state: PacksState) {
  const installed = Object.values(state.installed);
  // A cached pack holds on to its archive, so that Download needs no network.
  const cached = installed.filter(pack => pack.root === 'cache');
  const unfinished = Object.values(state.transfers).filter(canResume);
  return new Set<FilePath>([
    ...installed.map(folderOf),
    ...[...cached, ...unfinished].map(({ release }) => archiveOf(release)),
  ]);
}

/** Deletes all that the state does not point to. Never run it beside an install. */
export async function sweep(files: Files, state: PacksState) {
  const inUse = pathsInUse(state);
  for (const folder of SWEPT_FOLDERS) {
    for (const name of await files.list(folder)) {
      const path: FilePath = `${folder}/${name}`;
      if (!inUse.has(path)) {
        await files.remove(path);
      }
    }
  }
}
