import type { RootState, Runtime } from '@app/store';
import {
  selectIsInForeground,
  selectIsOnline,
  selectNow,
} from '@features/device';
import { stopAll } from '@utils/stopAll';
import { cityEntered } from './citiesSlice';
import { refreshCities } from './refreshCities';
import { selectCityHere, selectCityListStatus } from './selectors';

const selectCanRefresh = (state: RootState) =>
  selectIsOnline(state) && selectIsInForeground(state);

export function startCities({ store, watch }: Runtime) {
  const refresh = () => {
    if (selectCanRefresh(store.getState())) {
      store.dispatch(refreshCities());
    }
  };

  refresh();
  return stopAll(
    watch(selectCanRefresh, refresh),
    watch(selectNow, () => {
      if (selectCityListStatus(store.getState()) === 'failed') {
        refresh();
      }
    }),
    watch(selectCityHere, city => {
      if (city && store.getState().cities.chosenCityId === null) {
        store.dispatch(cityEntered(city.id));
      }
    }),
  );
}
