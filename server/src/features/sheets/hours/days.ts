import { type Weekday, WEEKDAYS } from '@cheap-eats/domain';

export const DAY_KINDS = [...WEEKDAYS, 'holiday', 'holidayEve'] as const;
/** A day that can have hours of its own. */
export type DayKind = (typeof DAY_KINDS)[number];

export const SUNDAY = 0;
export const SATURDAY = 6;
export const DAY_NAMES = [
  'Sun',
  'Mon',
  'Tue',
  'Wed',
  'Thu',
  'Fri',
  'Sat',
] as const;

export const DAY_KANJI = '日月火水木金土';

export const isWeekday = (day: DayKind): day is Weekday =>
  typeof day === 'number';

export const weekdayAt = (index: number) =>
  (index % WEEKDAYS.length) as Weekday;

/** Both ends included. May wrap, as Friday to Monday does. */
export const weekdayRange = (from: Weekday, to: Weekday): Weekday[] =>
  Array.from({ length: weekdayAt(to - from + 7) + 1 }, (_, step) =>
    weekdayAt(from + step),
  );
