import { cityListSchema } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import { citiesFailed, citiesReceived } from './citiesSlice';
import { selectCities } from './selectors';

/** Never rejects: a failure shows in the list's status. */
export const refreshCities =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { catalogApi }) => {
    const cities = await catalogApi
      .listCities()
      .then(answer => cityListSchema.parse(answer))
      .catch(() => null);
    if (!cities) {
      dispatch(citiesFailed());
      return;
    }
    // Keeping an unchanged list spares every screen a render, and the phone a write.
    const known = selectCities(getState());
    const isUnchanged = JSON.stringify(cities) === JSON.stringify(known);
    dispatch(citiesReceived(isUnchanged ? known : cities));
  };
