import type { MealLog } from '@cheap-eats/domain';

const isNewer = (a: MealLog, b: MealLog) =>
  a.eatenOn === b.eatenOn ? a.createdAt >= b.createdAt : a.eatenOn > b.eatenOn;

/**
 * Puts each replacement where it belongs in a list that runs newest first,
 * without sorting thousands of meals again. Undefined removes a meal.
 */
export function replaceMeals<Meal extends MealLog>(
  meals: Meal[],
  replacements: ReadonlyMap<string, Meal | undefined>,
): Meal[] {
  if (replacements.size === 0) {
    return meals;
  }
  const result = meals.filter(meal => !replacements.has(meal.id));
  for (const meal of replacements.values()) {
    if (meal) {
      const index = result.findIndex(other => isNewer(meal, other));
      result.splice(index < 0 ? result.length : index, 0, meal);
    }
  }
  return result;
}
