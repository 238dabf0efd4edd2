import {
  DEFAULT_FILTERS,
  findMeals,
  type CityIndex,
  type FilterState,
  type MealQuery,
} from '@cheap-eats/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useCityData } from '@features/catalog';
import { selectCurrentCityId } from '@features/cities';
import { selectNow } from '@features/device';
import { countActiveFilters, selectFilters } from '@features/filters';
import { selectOrigin } from '@features/places';
import { useHeldWhileHidden } from '@hooks/useHeldWhileHidden';
import { useAppSelector, useShownSelector } from '@hooks/useStore';
import { selectSearchText } from '../browseSlice';

const NO_ROWS = new Uint32Array(0);

const selectQuery = createSelector(
  [selectFilters, selectOrigin, selectNow, selectSearchText],
  (filters, { point }, now, text): MealQuery => ({
    filters,
    origin: point,
    now,
    text,
  }),
  { memoize: lruMemoize },
);

// The header, the map and the list all ask, and share one answer.
const answer = lruMemoize((index: CityIndex | null, query: MealQuery) => {
  const rowsFor = (filters: FilterState) =>
    index ? findMeals(index, { ...query, filters }) : NO_ROWS;
  const countMatches = (filters: FilterState) => rowsFor(filters).length;
  const rows = rowsFor(query.filters);
  const mayHide = query.text && countActiveFilters(query.filters) > 0;
  return {
    rows,
    /** Places that the search finds and the filters hide. */
    hiddenCount: mayHide ? countMatches(DEFAULT_FILTERS) - rows.length : 0,
    countMatches,
  };
});

/** The current city's places that pass the search and the filters, in order. */
export function useMatches() {
  const cityId = useAppSelector(selectCurrentCityId);
  const data = useHeldWhileHidden(useCityData(cityId));
  const index = data.status === 'ready' ? data.index : null;
  const query = useShownSelector(selectQuery);
  const found = useMemo(() => answer(index, query), [index, query]);
  return { data, query, ...found };
}
