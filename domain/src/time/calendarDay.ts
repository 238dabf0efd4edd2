import type { PlainDate, Weekday } from '../records/index.ts';
import { isHoliday } from './holidays.ts';
import { toPlainDate, weekdayOf } from './plainDate.ts';

export interface CalendarDay {
  dayNumber: number;
  date: PlainDate;
  /** MM-DD */
  monthDay: string;
  dayOfMonth: number;
  weekday: Weekday;
  isHoliday: boolean;
}

// Thousands of schedules ask about the same few days.
const knownDays = new Map<number, CalendarDay>();

export function calendarDay(dayNumber: number): CalendarDay {
  let day = knownDays.get(dayNumber);
  if (!day) {
    const date = toPlainDate(dayNumber);
    day = {
      dayNumber,
      date,
      monthDay: date.slice(5),
      dayOfMonth: Number(date.slice(8)),
      weekday: weekdayOf(date),
      isHoliday: isHoliday(date),
    };
    knownDays.set(dayNumber, day);
  }
  return day;
}
