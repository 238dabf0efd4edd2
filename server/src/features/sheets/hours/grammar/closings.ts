import type {
  Bilingual,
  Closure,
  HolidayShift,
  Weekday,
} from '@cheap-eats/domain';
import { type DayKind, weekdayAt } from '../days.ts';
import { notUnderstood } from '../words/tokenize.ts';
import type { Meal, Token } from '../words/tokens.ts';

/** Days with `only` that meal, or else without it. */
export interface MealLimit {
  kind: 'mealLimit';
  days: readonly DayKind[];
  meal: Meal;
  only: boolean;
  text: string;
}

/** One thing that a cell says about when a place is shut. */
export type Closing =
  | Exclude<Closure, { kind: 'weekday' }>
  | { kind: 'weekday'; day: Weekday; onHoliday?: HolidayShift }
  | { kind: 'holiday' | 'holidayEve' | 'never' }
  | { kind: 'note'; note: Bilingual }
  | MealLimit;

export const closingOn = (day: DayKind, onHoliday?: HolidayShift): Closing =>
  typeof day === 'number' ? { kind: 'weekday', day, onHoliday } : { kind: day };

/** Gives the rule for holidays to the weekday that it names, or else to all of the list. */
export function applyShift(
  list: Closing[],
  { shift, from, to, text }: Token<'shift'>,
): void {
  const days = list
    .filter(
      closing => closing.kind === 'weekday' || closing.kind === 'nthWeekday',
    )
    .filter(
      ({ day }) =>
        (from ?? day) === day &&
        (to ?? weekdayAt(day + 1)) === weekdayAt(day + 1),
    );
  if (days.length === 0) notUnderstood(text);
  if (shift) days.forEach(closing => (closing.onHoliday ??= shift));
}

/** The days that are closed every time they come round, holiday rules aside. */
export const closedDaysOf = (closings: readonly Closing[]): DayKind[] =>
  closings.flatMap((closing): DayKind[] => {
    if (closing.kind === 'weekday') return [closing.day];
    return closing.kind === 'holiday' || closing.kind === 'holidayEve'
      ? [closing.kind]
      : [];
  });
