import { cityAt, DEFAULT_CITY_ID, type City } from '@cheap-eats/domain';
import type { RootState } from '@app/store';
import { selectPosition } from '@features/location';
import { createSelector } from '@reduxjs/toolkit';

export const selectCities = (state: RootState) => state.cities.list;

export const selectCityListStatus = (state: RootState) =>
  state.cities.listStatus;

const selectCitiesById = createSelector(
  selectCities,
  cities => new Map(cities.map(city => [city.id, city])),
);

export const selectCity = (state: RootState, cityId: string) =>
  selectCitiesById(state).get(cityId);

export function selectCurrentCity(state: RootState): City {
  const city =
    selectCity(state, state.cities.chosenCityId ?? DEFAULT_CITY_ID) ??
    selectCity(state, DEFAULT_CITY_ID);
  if (!city) {
    throw new Error(`The city list lacks ${DEFAULT_CITY_ID}`);
  }
  return city;
}

export const selectCurrentCityId = (state: RootState) =>
  selectCurrentCity(state).id;

/** The covered city that the user stands in. */
export const selectCityHere = createSelector(
  [selectPosition, selectCities, selectCurrentCityId],
  (position, cities, currentCityId) =>
    position ? cityAt(position, cities, currentCityId) : undefined,
);

/** The city to offer after a launch somewhere other than the last chosen one. */
export function selectOfferedCity(state: RootState) {
  const city = selectCityHere(state);
  const isElsewhere = city?.id !== selectCurrentCityId(state);
  return isElsewhere && !state.cities.isChoiceSettled ? city : undefined;
}
