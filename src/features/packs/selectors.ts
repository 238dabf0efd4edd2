import type { RootState } from '@app/store';
import { selectCurrentCityId } from '@features/cities';
import { selectConnection, selectIsOnline, selectNow } from '@features/device';
import type { ConnectionState } from '@services/device';
import type { FileRoot } from '@services/files';
import type { Transfer } from './records';

const MOBILE_DATA_LIMIT_BYTES = 10_000_000;

export const selectInstalledPacks = (state: RootState) => state.packs.installed;

export const selectInstalledPack = (state: RootState, cityId: string) =>
  state.packs.installed[cityId];

export const selectTransfers = (state: RootState) => state.packs.transfers;

export const selectTransfer = (state: RootState, cityId: string) =>
  state.packs.transfers[cityId];

export const selectPacksIn = (state: RootState, root: FileRoot) =>
  Object.values(selectInstalledPacks(state)).filter(pack => pack.root === root);

/** A cached pack also holds on to its archive. */
export const selectBytesUsed = (state: RootState, root: FileRoot) =>
  selectPacksIn(state, root)
    .map(
      ({ unpackedBytes, release }) =>
        unpackedBytes + (root === 'cache' ? release.sizeBytes : 0),
    )
    .reduce((total, bytes) => total + bytes, 0);

export const waitsForWifi = (transfer: Transfer, connection: ConnectionState) =>
  connection === 'metered' &&
  !transfer.mayUseMobileData &&
  transfer.release.sizeBytes > MOBILE_DATA_LIMIT_BYTES;

/** One transfer runs at a time: the current city's, then downloads in the order asked. */
export function selectDueTransfer(state: RootState) {
  const connection = selectConnection(state);
  const currentCityId = selectCurrentCityId(state);
  const ready = Object.values(selectTransfers(state)).filter(
    transfer => !transfer.fault && !waitsForWifi(transfer, connection),
  );
  return (
    ready.find(transfer => transfer.release.cityId === currentCityId) ??
    ready.find(transfer => transfer.root === 'kept')
  );
}

/** Changes when a request deserves another try: on reconnecting, and each minute online. */
export const selectRetryMoment = (state: RootState) =>
  selectIsOnline(state) ? selectNow(state) : null;
