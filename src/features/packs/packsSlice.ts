import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { folderOf } from './install/paths';
import type { Fault, InstalledPack, Placement, Transfer } from './records';

const CACHED_CITY_LIMIT = 3;

export interface PacksState {
  /** The pointers: a pack counts as on the phone once it is named here. */
  installed: Record<string, InstalledPack>;
  transfers: Record<string, Transfer>;
  /** Every city viewed, the latest first. */
  viewedCityIds: string[];
  /** False when no pointers were restored, until the disk has been searched. */
  knowsDisk: boolean;
}

const initialState: PacksState = {
  installed: {},
  transfers: {},
  viewedCityIds: [],
  knowsDisk: false,
};

function isInstalled(state: PacksState, placement: Placement) {
  const pack = state.installed[placement.release.cityId];
  return pack !== undefined && folderOf(pack) === folderOf(placement);
}

type ForCity<Rest> = PayloadAction<{ cityId: string } & Rest>;

const packsSlice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    cityViewed(state, { payload: cityId }: PayloadAction<string>) {
      if (state.viewedCityIds[0] !== cityId) {
        const others = state.viewedCityIds.filter(id => id !== cityId);
        state.viewedCityIds = [cityId, ...others];
      }
    },
    transferRequested(
      state,
      { payload }: PayloadAction<Placement & { mayUseMobileData: boolean }>,
    ) {
      const { cityId, sha256 } = payload.release;
      const earlier = state.transfers[cityId];
      const receivedBytes =
        earlier?.release.sha256 === sha256 ? earlier.receivedBytes : 0;
      if (isInstalled(state, payload)) {
        delete state.transfers[cityId];
      } else {
        state.transfers[cityId] = { ...payload, receivedBytes };
      }
    },
    transferChanged(
      state,
      action: ForCity<{ receivedBytes: number } | { fault: Fault }>,
    ) {
      const { cityId, ...change } = action.payload;
      const transfer = state.transfers[cityId];
      if (transfer) {
        Object.assign(transfer, change);
      }
    },
    transferCancelled(state, { payload: cityId }: PayloadAction<string>) {
      delete state.transfers[cityId];
    },
    packInstalled(state, { payload: pack }: PayloadAction<InstalledPack>) {
      state.installed[pack.release.cityId] = pack;
      delete state.transfers[pack.release.cityId];
      state.viewedCityIds
        .filter(cityId => state.installed[cityId]?.root === 'cache')
        .slice(CACHED_CITY_LIMIT)
        .forEach(cityId => delete state.installed[cityId]);
    },
    /** Of a city's two versions the older counts: the newer may be half unpacked. */
    packsFound(state, { payload: packs }: PayloadAction<InstalledPack[]>) {
      for (const pack of packs) {
        state.installed[pack.release.cityId] ??= pack;
      }
      state.knowsDisk = true;
    },
    packDeleted(state, { payload: cityId }: PayloadAction<string>) {
      delete state.installed[cityId];
      delete state.transfers[cityId];
    },
    /** Its files are gone: purged, or left behind by a restore from backup. */
    packLost(state, { payload: { release, root } }: PayloadAction<Placement>) {
      if (!isInstalled(state, { release, root })) {
        return;
      }
      delete state.installed[release.cityId];
      if (root === 'kept') {
        state.transfers[release.cityId] ??= {
          release,
          root,
          receivedBytes: 0,
          mayUseMobileData: false,
          fault: { reason: 'lost' },
        };
      }
    },
  },
});

export const packsReducer = packsSlice.reducer;
export const {
  cityViewed,
  transferRequested,
  transferChanged,
  transferCancelled,
  packInstalled,
  packsFound,
  packDeleted,
  packLost,
} = packsSlice.actions;
