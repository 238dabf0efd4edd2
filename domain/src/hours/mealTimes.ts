import { MEAL_TIMES, type MealTime, type TimeSpan } from '../records/index.ts';
import { toStretch } from './stretches.ts';

export const MEAL_HOURS: Record<MealTime, TimeSpan> = {
  breakfast: { open: '06:00', close: '10:00' },
  lunch: { open: '11:00', close: '14:00' },
  dinner: { open: '17:00', close: '21:00' },
};

/** The meals that the hours overlap. Touching is not overlapping. */
export function deriveMealTimes(hours: readonly TimeSpan[]): MealTime[] {
  // A span that began yesterday may run on into today's meals.
  const stretches = hours.flatMap(span => [
    toStretch(span, -1),
    toStretch(span, 0),
  ]);
  return MEAL_TIMES.filter(mealTime => {
    const meal = toStretch(MEAL_HOURS[mealTime], 0);
    return stretches.some(
      ({ open, close }) => open < meal.close && close > meal.open,
    );
  });
}
