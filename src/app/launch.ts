import { startAccount } from '@features/account';
import { startCatalog } from '@features/catalog';
import { startCities } from '@features/cities';
import { startDevice } from '@features/device';
import { startLocation } from '@features/location';
import { startPacks } from '@features/packs';
import { startReports } from '@features/reports';
import { startSync } from '@features/sync';
import type { Services } from '@services/Services';
import { stopAll } from '@utils/stopAll';
import { createAppStore, type Runtime } from './store';

const backgroundWork = [
  startDevice,
  startCities,
  startCatalog,
  startLocation,
  startPacks,
  startAccount,
  startSync,
  startReports,
];

/** Starts everything but the screens. */
export function launch(services: Services) {
  const store = createAppStore(services);
  const runtime: Runtime = {
    store,
    services,
    watch(selector, onChange) {
      let current = selector(store.getState());
      return store.subscribe(() => {
        const previous = current;
        current = selector(store.getState());
        if (current !== previous) {
          onChange(current, previous);
        }
      });
    },
  };
  const stop = stopAll(...backgroundWork.map(start => start(runtime)));
  return { store, stop };
}
