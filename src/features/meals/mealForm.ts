import {
  MAX_MEALS_A_DAY,
  mealFieldsSchema,
  typedYenSchema,
  type FieldFault,
} from '@cheap-eats/domain';
import type { ShownMeal } from '@features/sync';

/** The server's own rules, plus the day's limit as far as this phone can see. */
export function mealFormSchema(now: () => number, otherMeals: ShownMeal[]) {
  const fields = mealFieldsSchema(now);
  const hasRoom = (date: string) =>
    otherMeals.filter(meal => meal.eatenOn === date && !meal.refusal).length <
    MAX_MEALS_A_DAY;
  return fields.extend({
    pricePaidYen: typedYenSchema,
    eatenOn: fields.shape.eatenOn.refine(
      hasRoom,
      'day_full' satisfies FieldFault,
    ),
  });
}
