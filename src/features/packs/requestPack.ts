import type { AppThunk } from '@app/store';
import { selectCity } from '@features/cities';
import { selectConnection } from '@features/device';
import type { FileRoot } from '@services/files';
import { transferRequested } from './packsSlice';
import { latestRelease } from './records';

/** Always asks for the latest release, so a retry never finishes a superseded one. */
export const requestPack =
  (cityId: string, root: FileRoot, mayUseMobileData: boolean): AppThunk =>
  (dispatch, getState) => {
    const city = selectCity(getState(), cityId);
    const release = city && latestRelease(city);
    if (release) {
      dispatch(transferRequested({ release, root, mayUseMobileData }));
    }
  };

/** A tap beside the size, made on mobile data, is consent to use it. */
export const downloadCity =
  (cityId: string, root: FileRoot = 'kept'): AppThunk =>
  (dispatch, getState) => {
    const isOnMobileData = selectConnection(getState()) === 'metered';
    dispatch(requestPack(cityId, root, isOnMobileData));
  };
