import type { MealFields, MealLog, PlaceSummary } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import { selectAccountUser } from '@features/account';
import { selectMeal, selectMealChanges } from './mealSelectors';
import { outboxAmended } from './outbox/outboxSlice';

const FIELD_NAMES = ['eatenOn', 'pricePaidYen', 'note'] as const;

/** Two phones that edit different fields of one meal then keep both edits. */
const changedFields = (
  meal: MealFields,
  fields: MealFields,
): Partial<MealFields> =>
  Object.fromEntries(
    FIELD_NAMES.filter(name => fields[name] !== meal[name]).map(name => [
      name,
      fields[name],
    ]),
  );

export const addMeal =
  (place: PlaceSummary & { id: string }, fields: MealFields): AppThunk =>
  (dispatch, getState, { clock, phone }) => {
    const userId = selectAccountUser(getState())?.id;
    if (userId === undefined) {
      throw new Error('A meal needs an account');
    }
    const { cityId, nameJa, nameEn, sample } = place;
    const id = phone.randomUuid();
    const meal: MealLog = {
      ...fields,
      id,
      userId,
      restaurantId: place.id,
      cityId,
      nameJa,
      nameEn,
      sample,
      createdAt: new Date(clock.now()).toISOString(),
    };
    dispatch(
      outboxAmended({ add: { kind: 'addMeal', id, userId, mealId: id, meal } }),
    );
  };

/** Saving a refused meal sends it again, changed or not. */
export const editMeal =
  (mealId: string, edited: MealFields): AppThunk =>
  (dispatch, getState, { phone }) => {
    const meal = selectMeal(getState(), mealId);
    if (!meal) {
      return;
    }
    const fields = changedFields(meal, edited);
    if (meal.refusal || Object.keys(fields).length > 0) {
      const queued = { id: phone.randomUuid(), userId: meal.userId, mealId };
      dispatch(outboxAmended({ add: { ...queued, kind: 'editMeal', fields } }));
    }
  };

export const deleteMeal =
  (mealId: string): AppThunk =>
  (dispatch, getState, { phone }) => {
    const meal = selectMeal(getState(), mealId);
    if (meal) {
      const queued = { id: phone.randomUuid(), userId: meal.userId, mealId };
      dispatch(outboxAmended({ add: { ...queued, kind: 'deleteMeal' } }));
    }
  };

/** Gives up a refused change: a new meal goes, and an edited one is as it was. */
export const discardMealChange =
  (mealId: string): AppThunk =>
  (dispatch, getState) => {
    const drop = selectMealChanges(getState()).filter(
      change => change.mealId === mealId && change.refusal,
    );
    dispatch(outboxAmended({ drop }));
  };
