import type { AppThunk, RootState, Runtime } from '@app/store';
import { selectCurrentCity } from '@features/cities';
import { selectConnection } from '@features/device';
import { stopAll } from '@utils/stopAll';
import { isPackOnDisk } from './install/installPack';
import { startInstaller } from './install/startInstaller';
import { packLost } from './packsSlice';
import { isOutdated, type FaultReason } from './records';
import { requestPack } from './requestPack';
import {
  selectInstalledPack,
  selectInstalledPacks,
  selectRetryMoment,
  selectTransfer,
  selectTransfers,
} from './selectors';

/** These may pass by themselves, and trying again wastes no data. */
const PASSING_FAULTS: FaultReason[] = [
  'connection',
  'stalled',
  'server',
  'interrupted',
];

/** The current city, once its pins are shown, if its streets should be fetched. */
function selectCityIdToCache(state: RootState) {
  const city = selectCurrentCity(state);
  const connection = selectConnection(state);
  const pack = selectInstalledPack(state, city.id);
  // Any version's streets will do, so only Wi-Fi is spent on refreshing them.
  const isWanted = pack
    ? pack.root === 'cache' &&
      isOutdated(pack, city) &&
      connection === 'unmetered'
    : city.packSha256 !== null && connection !== 'offline';
  const isViewed = state.packs.viewedCityIds[0] === city.id;
  return isWanted && isViewed && !selectTransfer(state, city.id)
    ? city.id
    : null;
}

const forgetLostPacks: AppThunk = (dispatch, getState, { files }) => {
  Object.values(selectInstalledPacks(getState())).forEach(async pack => {
    if (!(await isPackOnDisk(files, pack))) {
      dispatch(packLost(pack));
    }
  });
};

const resumeTransfers: AppThunk = (dispatch, getState) => {
  if (selectRetryMoment(getState()) === null) {
    return;
  }
  for (const transfer of Object.values(selectTransfers(getState()))) {
    const { release, root, mayUseMobileData, fault } = transfer;
    if (fault && PASSING_FAULTS.includes(fault.reason)) {
      dispatch(requestPack(release.cityId, root, mayUseMobileData));
    }
  }
};

const cacheCurrentCity: AppThunk = (dispatch, getState) => {
  const cityId = selectCityIdToCache(getState());
  if (cityId) {
    dispatch(requestPack(cityId, 'cache', false));
  }
};

export function startPacks(runtime: Runtime) {
  const { store, watch } = runtime;
  store.dispatch(forgetLostPacks);
  store.dispatch(cacheCurrentCity);
  return stopAll(
    startInstaller(runtime),
    watch(selectCityIdToCache, () => store.dispatch(cacheCurrentCity)),
    watch(selectRetryMoment, () => store.dispatch(resumeTransfers)),
  );
}
