import { combineReducers } from '@reduxjs/toolkit';
import { accountReducer, accountStorage } from '@features/account';
import { browseReducer } from '@features/browse';
import { citiesReducer, citiesStorage } from '@features/cities';
import { deviceReducer } from '@features/device';
import { filtersReducer, filtersStorage } from '@features/filters';
import { locationReducer } from '@features/location';
import { mapReducer } from '@features/map';
import { packsReducer, packsStorage } from '@features/packs';
import { originReducer } from '@features/places';
import { preferencesReducer, preferencesStorage } from '@features/preferences';
import { reportsReducer, reportsStorage } from '@features/reports';
import { syncReducers, syncStorages } from '@features/sync';
import type { Storages } from './persistence';

export const rootReducer = combineReducers({
  account: accountReducer,
  browse: browseReducer,
  cities: citiesReducer,
  device: deviceReducer,
  filters: filtersReducer,
  location: locationReducer,
  map: mapReducer,
  origin: originReducer,
  packs: packsReducer,
  preferences: preferencesReducer,
  reports: reportsReducer,
  ...syncReducers,
});

export type RootState = ReturnType<typeof rootReducer>;

/** Only these outlive the app. The slices that hold a position cannot be listed. */
export const storages: Storages<
  Omit<RootState, 'location' | 'map' | 'origin'>
> = {
  ...syncStorages,
  account: accountStorage,
  cities: citiesStorage,
  filters: filtersStorage,
  packs: packsStorage,
  preferences: preferencesStorage,
  reports: reportsStorage,
};
