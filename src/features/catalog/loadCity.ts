import { CityDataError, openCity } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import { selectIsOnline } from '@features/device';
import {
  isPackOnDisk,
  packLost,
  readPackIndex,
  selectInstalledPack,
  type InstalledPack,
} from '@features/packs';
import { selectPackToRead, type LoadedCity } from './citySource';

export type LoadFailure = 'failed' | 'needsAppUpdate';

/** Forgets a pack that is damaged or gone. Any other fault may pass, so its pack stays. */
const readPack =
  (pack: InstalledPack): AppThunk<Promise<LoadedCity | 'failed' | undefined>> =>
  async (dispatch, _getState, { files }) => {
    try {
      return { index: await readPackIndex(files, pack), pack };
    } catch (error) {
      const isDamaged =
        error instanceof CityDataError || error instanceof SyntaxError;
      if (!isDamaged && (await isPackOnDisk(files, pack).catch(() => true))) {
        return 'failed';
      }
      dispatch(packLost(pack));
    }
  };

/** Never rejects. Gives nothing when there is nothing to read it from. */
export const loadCity =
  (cityId: string): AppThunk<Promise<LoadedCity | LoadFailure | undefined>> =>
  async (dispatch, getState, { catalogApi }) => {
    const pack = selectPackToRead(getState(), cityId);
    if (pack) {
      return dispatch(readPack(pack));
    }
    if (!selectIsOnline(getState())) {
      return undefined;
    }
    try {
      return { index: openCity(await catalogApi.fetchCityColumns(cityId)) };
    } catch (error) {
      if (error instanceof CityDataError && error.reason === 'newerFormat') {
        return 'needsAppUpdate';
      }
      // Older prices, marked as such, serve better than none.
      const outdated = selectInstalledPack(getState(), cityId);
      return (outdated && (await dispatch(readPack(outdated)))) ?? 'failed';
    }
  };
