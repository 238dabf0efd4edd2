import { cityAt } from '@cheap-eats/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@app/store';
import {
  selectCities,
  selectCityHere,
  selectCurrentCity,
  selectCurrentCityId,
} from '@features/cities';
import { selectPosition } from '@features/location';
import type { Camera, CameraTarget } from '@services/mapView';
import { CITY_ZOOM } from './mapSlice';

// By its numbers, so that a refreshed city list is not taken for a new move.
const selectCityTarget = createSelector(
  (state: RootState) => selectCurrentCity(state).centerLat,
  (state: RootState) => selectCurrentCity(state).centerLng,
  (lat, lng): CameraTarget => ({
    center: { lat, lng },
    zoom: CITY_ZOOM,
    durationMs: 0,
  }),
);

export const selectTarget = (state: RootState) =>
  state.map.target ?? selectCityTarget(state);

export const selectCamera = (state: RootState): Camera =>
  state.map.camera ?? selectTarget(state);

export const selectSelection = (state: RootState) => state.map.selection;

/** The user's position, while they are in the city shown and nothing has moved the map. */
export function selectOpeningPosition(state: RootState) {
  const isHere = selectCityHere(state)?.id === selectCurrentCityId(state);
  const isUntouched = !state.map.camera && !state.map.selection;
  return isHere && isUntouched ? selectPosition(state) : null;
}

/** Another covered city that the user has panned into. */
export const selectCityPannedTo = createSelector(
  [selectCamera, selectCities, selectCurrentCityId],
  ({ center }, cities, currentCityId) => {
    const city = cityAt(center, cities, currentCityId);
    return city?.id === currentCityId ? undefined : city;
  },
);
