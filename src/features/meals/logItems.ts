import type { PlainDate } from '@cheap-eats/domain';
import type { ShownMeal } from '@features/sync';
import { firstOfMonth } from './calendar';

export interface Total {
  kind: 'month' | 'day';
  key: string;
  date: PlainDate;
  meals: number;
  yen: number;
}

export type LogItem = Total | { kind: 'meal'; key: string; meal: ShownMeal };

/** Meals, newest first, under a total for each month and day. Refused meals add to neither. */
export function logItems(meals: ShownMeal[]): LogItem[] {
  const items: LogItem[] = [];
  const open: Partial<Record<Total['kind'], Total>> = {};

  function addTo(kind: Total['kind'], date: PlainDate, meal: ShownMeal) {
    let total = open[kind];
    if (total?.date !== date) {
      total = { kind, key: `${kind} ${date}`, date, meals: 0, yen: 0 };
      open[kind] = total;
      items.push(total);
    }
    if (meal.pending !== 'refused') {
      total.meals += 1;
      total.yen += meal.pricePaidYen;
    }
  }

  for (const meal of meals) {
    addTo('month', firstOfMonth(meal.eatenOn), meal);
    addTo('day', meal.eatenOn, meal);
    items.push({ kind: 'meal', key: meal.id, meal });
  }
  return items;
}
