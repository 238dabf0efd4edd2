import {
  addDays,
  weekdayOf,
  WEEKDAYS,
  type PlainDate,
} from '@cheap-eats/domain';

const LONGEST_MONTH_DAYS = 31;

export const firstOfMonth = (date: PlainDate) => `${date.slice(0, 8)}01`;

export const monthBefore = (first: PlainDate) =>
  firstOfMonth(addDays(first, -1));

export const monthAfter = (first: PlainDate) =>
  firstOfMonth(addDays(first, LONGEST_MONTH_DAYS));

export const weekFrom = (date: PlainDate) =>
  WEEKDAYS.map(days => addDays(date, days));

/** The whole weeks, from Sunday, that cover a month. */
export function weeksOf(first: PlainDate): PlainDate[][] {
  const weeks: PlainDate[][] = [];
  let sunday = addDays(first, -weekdayOf(first));
  while (sunday < monthAfter(first)) {
    weeks.push(weekFrom(sunday));
    sunday = addDays(sunday, WEEKDAYS.length);
  }
  return weeks;
}
