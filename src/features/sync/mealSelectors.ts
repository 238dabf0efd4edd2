import {
  computeStreak,
  describeBadges,
  type FieldFault,
  type MealLog,
} from '@cheap-eats/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '@app/store';
import { selectToday } from '@features/device';
import { replaceMeals } from './copy/replaceMeals';
import type { MealChange } from './outbox/changes';
import { selectOwnChanges } from './outbox/selectors';

export interface ShownMeal extends MealLog {
  /** Absent once the server has the meal as it is shown. */
  pending?: 'waiting' | 'refused';
  refusal?: FieldFault;
}

// Keeps its identity when only saves change, so that a heart recounts no meals.
export const selectMealChanges = createSelector(
  selectOwnChanges,
  changes => changes.filter(change => change.kind !== 'place'),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

function layOver(meals: MealLog[], changes: MealChange[]): ShownMeal[] {
  const changed = new Map<string, ShownMeal | undefined>();
  const find = (id: string) =>
    changed.has(id) ? changed.get(id) : meals.find(meal => meal.id === id);

  for (const change of changes) {
    const { mealId, refusal } = change;
    const mark = { pending: refusal ? 'refused' : 'waiting', refusal } as const;
    if (change.kind === 'addMeal') {
      changed.set(mealId, { ...change.meal, ...mark });
    } else if (change.kind === 'editMeal') {
      const meal = find(mealId);
      changed.set(mealId, meal && { ...meal, ...change.fields, ...mark });
    } else {
      changed.set(mealId, undefined);
    }
  }
  return replaceMeals(meals, changed);
}

const selectServerMeals = (state: RootState) => state.mealCopy.meals;

/** The server's meals with the outbox laid over them, newest first. */
export const selectMeals = createSelector(
  [selectServerMeals, selectMealChanges],
  layOver,
);

export const selectMeal = (state: RootState, id: string) =>
  selectMeals(state).find(meal => meal.id === id);

export const selectHasMealCopy = (state: RootState) =>
  state.mealCopy.isComplete;

const selectCountedMeals = createSelector(
  [selectServerMeals, selectMealChanges],
  (meals, changes) =>
    layOver(
      meals,
      changes.filter(change => !change.refusal),
    ),
);

export const selectStreak = createSelector(
  [selectCountedMeals, selectToday],
  (meals, today) =>
    computeStreak(
      meals.map(meal => meal.eatenOn),
      today,
    ),
);

/** Progress counts meals that still wait. Only the server awards a badge. */
export const selectBadges = createSelector(
  [selectCountedMeals, (state: RootState) => state.badgeCopy],
  describeBadges,
);
