import type { MealLog } from '@cheap-eats/domain';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { changesSettled } from '../outbox/changes';
import { isChangeOfUser, isSameList } from './copyRules';
import { replaceMeals } from './replaceMeals';

export interface MealCopy {
  /** Newest first. */
  meals: MealLog[];
  /** Until the first pull, no meals does not mean that the user has none. */
  isComplete: boolean;
}

const initialState: MealCopy = { meals: [], isComplete: false };

const mealCopySlice = createSlice({
  name: 'mealCopy',
  initialState,
  reducers: {
    mealsPulled: (state, { payload: meals }: PayloadAction<MealLog[]>) =>
      state.isComplete && isSameList(current(state).meals, meals)
        ? state
        : { meals, isComplete: true },
  },
  extraReducers: builder =>
    builder
      .addCase(changesSettled, (state, { payload: outcomes }) => {
        const answered = new Map<string, MealLog | undefined>();
        for (const { change, refusal, meal } of outcomes) {
          if (change.kind !== 'place' && !refusal) {
            answered.set(change.mealId, meal);
          }
        }
        state.meals = replaceMeals(current(state).meals, answered);
      })
      .addMatcher(isChangeOfUser, () => initialState),
});

export const mealCopyReducer = mealCopySlice.reducer;
export const { mealsPulled } = mealCopySlice.actions;
