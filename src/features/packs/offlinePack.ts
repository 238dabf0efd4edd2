import type { City } from '@cheap-eats/domain';
import type { RootState } from '@app/store';
import {
  isOutdated,
  type InstalledPack,
  type Placement,
  type Transfer,
} from './records';
import { selectInstalledPack, selectTransfer } from './selectors';

/** A city as the user knows it. The installed version stays in use while an update runs or fails. */
export type OfflinePack =
  | { state: 'none'; installed?: never; transfer?: never }
  | { state: 'ready' | 'outdated'; installed: InstalledPack; transfer?: never }
  | {
      state: 'downloading' | 'failed';
      installed?: InstalledPack;
      transfer: Transfer;
    };

/** What browsing has merely cached may vanish, so it promises nothing. */
const ifKept = <Pack extends Placement>(pack: Pack | undefined) =>
  pack?.root === 'kept' ? pack : undefined;

export function selectOfflinePack(root: RootState, city: City): OfflinePack {
  const installed = ifKept(selectInstalledPack(root, city.id));
  const transfer = ifKept(selectTransfer(root, city.id));
  if (transfer) {
    const state = transfer.fault ? 'failed' : 'downloading';
    return { state, installed, transfer };
  }
  if (installed) {
    const state = isOutdated(installed, city) ? 'outdated' : 'ready';
    return { state, installed };
  }
  return { state: 'none' };
}
