import { CityDataError, openCity } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import { selectIsOnline } from '@features/device';
import {
  packLost,
  readPackIndex,
  selectInstalledPack,
  type InstalledPack,
} from '@features/packs';
import { ApiError } from '@services/api/ApiError';
import { selectPackToRead, type LoadedCity } from './citySource';

export type LoadFailure = 'failed' | 'needsAppUpdate';

/** Gives nothing for a pack that cannot be read, and forgets that pack. */
const readPack =
  (pack: InstalledPack): AppThunk<Promise<LoadedCity | undefined>> =>
  async (dispatch, _getState, { files }) => {
    try {
      return { index: await readPackIndex(files, pack), pack };
    } catch {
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
      // A connection that leads nowhere is as good as none, so an outdated pack will do.
      const outdated = selectInstalledPack(getState(), cityId);
      const isUnreachable = error instanceof ApiError && error.status === 0;
      if (outdated && isUnreachable) {
        return (await dispatch(readPack(outdated))) ?? 'failed';
      }
      return 'failed';
    }
  };
