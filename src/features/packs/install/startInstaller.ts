import type { RootState, Runtime } from '@app/store';
import { refreshCities } from '@features/cities';
import { selectIsStorageFailing } from '@features/device';
import { stopAll } from '@utils/stopAll';
import { packInstalled, packsFound, transferChanged } from '../packsSlice';
import type { Transfer } from '../records';
import { selectDueTransfer } from '../selectors';
import { findKeptPacks } from './findKeptPacks';
import { installPack } from './installPack';
import { PackError } from './PackError';
import { folderOf } from './paths';
import { sweep } from './sweep';

async function runTransfer(
  { store, services }: Runtime,
  transfer: Transfer,
  signal: AbortSignal,
) {
  const { cityId, version } = transfer.release;
  const outcome = await installPack(services.files, transfer, {
    url: services.catalogApi.packUrl(cityId, version),
    signal,
    onProgress: receivedBytes =>
      store.dispatch(transferChanged({ cityId, receivedBytes })),
  }).catch(error =>
    error instanceof PackError ? error : new PackError('storage'),
  );
  if (signal.aborted) {
    return;
  }
  if (outcome instanceof PackError) {
    store.dispatch(transferChanged({ cityId, fault: outcome.fault }));
    if (outcome.fault.reason === 'server') {
      // The server may have pruned this version for a newer one.
      store.dispatch(refreshCities());
    }
  } else {
    const downloadedAt = services.clock.now();
    store.dispatch(packInstalled({ ...outcome, downloadedAt }));
  }
}

async function tidyDisk({ store, services: { files, clock } }: Runtime) {
  if (!store.getState().packs.knowsDisk) {
    const found = await findKeptPacks(files);
    const downloadedAt = clock.now();
    store.dispatch(packsFound(found.map(pack => ({ ...pack, downloadedAt }))));
  }
  // While a new pointer is not stored, the old folder is what a restart opens.
  if (!selectIsStorageFailing(store.getState())) {
    await sweep(files, store.getState().packs);
  }
}

function selectDueFolder(state: RootState) {
  const transfer = selectDueTransfer(state);
  return transfer && folderOf(transfer);
}

/**
 * The only writer of pack files. It makes the disk follow the state, one step
 * at a time, so cancelling and deleting are plain actions that cannot race it.
 */
export function startInstaller(runtime: Runtime) {
  const { store, watch } = runtime;
  let attempt: AbortController | undefined;
  let isWorking = false;
  let isBehind = false;
  let isStopped = false;

  async function catchUp() {
    isBehind = true;
    if (isWorking) {
      return;
    }
    isWorking = true;
    while (isBehind && !isStopped) {
      isBehind = false;
      // Whatever cannot be done now is met again next time.
      await tidyDisk(runtime).catch(() => {});
      const transfer = selectDueTransfer(store.getState());
      if (transfer && !isStopped) {
        attempt = new AbortController();
        await runTransfer(runtime, transfer, attempt.signal);
      }
    }
    isWorking = false;
  }

  catchUp();
  return stopAll(
    watch(state => state.packs, catchUp),
    watch(selectDueFolder, () => {
      attempt?.abort();
      catchUp();
    }),
    () => {
      isStopped = true;
      attempt?.abort();
    },
  );
}
