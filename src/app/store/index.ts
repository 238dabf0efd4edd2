import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { storageFailed, storageRecovered } from '@features/device';
import type { Unsubscribe } from '@services/device';
import type { Services } from '@services/Services';
import { createSliceWriter, restoreSlices } from './persistence';
import { rootReducer, storages, type RootState } from './slices';

export function createAppStore(services: Services) {
  const { keyValueStore } = services;
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: restoreSlices(storages, keyValueStore),
    // The developer tools would log the position.
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole state on every action, which can hold thousands of meals.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const write = createSliceWriter(storages, keyValueStore, store.getState());
  store.subscribe(() => {
    const state = store.getState();
    let isFailing = false;
    try {
      write(state);
    } catch {
      isFailing = true;
    }
    if (isFailing !== state.device.isStorageFailing) {
      store.dispatch(isFailing ? storageFailed() : storageRecovered());
    }
  });
  return store;
}

export type { RootState };
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

/** What a feature's background work runs on. */
export interface Runtime {
  store: AppStore;
  services: Services;
  /** Calls back after each change of the selected value, but not at the start. */
  watch<Value>(
    selector: (state: RootState) => Value,
    onChange: (value: Value, previous: Value) => void,
  ): Unsubscribe;
}
