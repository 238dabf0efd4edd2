import {
  BUDGETS,
  CATEGORIES,
  DEFAULT_FILTERS,
  instantInJapan,
  MEAL_TIMES,
  SORTS,
  WALK_LIMITS,
  type FilterState,
} from '@cheap-eats/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@app/store';
import { clockTicked } from '@features/device';
import { defineStorage } from '@utils/sliceStorage';

const filtersSlice = createSlice({
  name: 'filters',
  initialState: DEFAULT_FILTERS,
  reducers: {
    filtersChanged: (state, action: PayloadAction<Partial<FilterState>>) =>
      withChange(state, action.payload),
    filtersReset: () => DEFAULT_FILTERS,
  },
  extraReducers: builder =>
    builder.addCase(clockTicked, (state, { payload: now }) => {
      // When the chosen moment comes, the user's question becomes "open now".
      const { openAt } = state;
      if (openAt && instantInJapan(openAt.date, openAt.time) <= now) {
        return withChange(state, { openNow: true });
      }
    }),
});

/** "Open now" and "Open at" switch each other off. */
export const withChange = (
  filters: FilterState,
  change: Partial<FilterState>,
): FilterState => ({
  ...filters,
  ...(change.openNow && { openAt: null }),
  ...(change.openAt && { openNow: false }),
  ...change,
});

export const countActiveFilters = (filters: FilterState) =>
  [
    filters.openNow || filters.openAt,
    filters.mealTime !== DEFAULT_FILTERS.mealTime,
    filters.maxPrice !== DEFAULT_FILTERS.maxPrice,
    filters.categories.length,
    filters.maxWalkMinutes,
  ].filter(Boolean).length;

export const filtersReducer = filtersSlice.reducer;
export const { filtersChanged, filtersReset } = filtersSlice.actions;
export const selectFilters = (state: RootState) => state.filters;

export const filtersStorage = defineStorage({
  version: 1,
  schema: z.object({
    openNow: z.boolean(),
    openAt: z.object({ date: z.iso.date(), time: z.iso.time() }).nullable(),
    mealTime: z.enum([...MEAL_TIMES, 'any']),
    maxPrice: z.literal(BUDGETS),
    categories: z.array(z.enum(CATEGORIES)),
    maxWalkMinutes: z.literal(WALK_LIMITS).nullable(),
    sort: z.enum(SORTS),
  }),
  save: (state: FilterState) => state,
  restore: stored => stored,
});
