import type { Closure } from '../records/index.ts';
import { calendarDay, type CalendarDay } from '../time/calendarDay.ts';

const SUNDAY = 0;
const SATURDAY = 6;

const dayBefore = (day: CalendarDay) => calendarDay(day.dayNumber - 1);

const isWorkday = ({ weekday, isHoliday }: CalendarDay) =>
  !isHoliday && weekday !== SATURDAY && weekday !== SUNDAY;

const isNthOfMonth = ({ dayNumber, dayOfMonth }: CalendarDay, nth: number) =>
  nth === -1
    ? calendarDay(dayNumber + 7).dayOfMonth < dayOfMonth
    : Math.ceil(dayOfMonth / 7) === nth;

/** Whether the closure names this day, before any holiday moves it. */
export function fallsOn(closure: Closure, day: CalendarDay): boolean {
  switch (closure.kind) {
    case 'dates':
      return closure.from <= closure.to
        ? day.monthDay >= closure.from && day.monthDay <= closure.to
        : day.monthDay >= closure.from || day.monthDay <= closure.to;
    case 'nthWeekday':
      return day.weekday === closure.day && isNthOfMonth(day, closure.nth);
    case 'weekday':
      return day.weekday === closure.day;
  }
}

const givesWayOn = (closure: Closure, day: CalendarDay) =>
  day.isHoliday && fallsOn(closure, day);

function gaveWaySinceLastWorkday(closure: Closure, day: CalendarDay): boolean {
  const earlier = dayBefore(day);
  return (
    !isWorkday(earlier) &&
    (givesWayOn(closure, earlier) || gaveWaySinceLastWorkday(closure, earlier))
  );
}

export function shutsOn(closure: Closure, day: CalendarDay): boolean {
  if (closure.kind === 'dates' || !closure.onHoliday) {
    return fallsOn(closure, day);
  }
  if (fallsOn(closure, day)) {
    return !day.isHoliday;
  }
  switch (closure.onHoliday) {
    case 'open':
      return false;
    case 'nextDay':
      return givesWayOn(closure, dayBefore(day));
    case 'nextWorkday':
      return isWorkday(day) && gaveWaySinceLastWorkday(closure, day);
  }
}
