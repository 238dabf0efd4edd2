import type { PlainDate, Schedule, TimeSpan } from '../records/index.ts';
import { calendarDay, type CalendarDay } from '../time/calendarDay.ts';
import { toMinutes } from '../time/clockTime.ts';
import { toDayNumber } from '../time/plainDate.ts';
import { fallsOn, shutsOn } from './closures.ts';

export function spansStartingOn(
  { hours, closures, holidayHours, holidayEveHours }: Schedule,
  day: CalendarDay,
): TimeSpan[] {
  const usual = hours.filter(period => period.day === day.weekday);
  if (usual.length === 0 || closures?.some(closure => shutsOn(closure, day))) {
    return [];
  }
  if (holidayHours && day.isHoliday) {
    return holidayHours;
  }
  if (holidayEveHours && calendarDay(day.dayNumber + 1).isHoliday) {
    return holidayEveHours;
  }
  return usual;
}

/** A period's times without its day. */
const spanOf = ({ open, close, lastOrder }: TimeSpan): TimeSpan =>
  lastOrder ? { open, close, lastOrder } : { open, close };

/** The spans that start on a date, earliest first, with holidays and closures applied. */
export const spansOn = (schedule: Schedule, date: PlainDate): TimeSpan[] =>
  spansStartingOn(schedule, calendarDay(toDayNumber(date)))
    .map(spanOf)
    .sort((a, b) => toMinutes(a.open) - toMinutes(b.open));

/** Whether the day is a public holiday that none of the place's rules settles. */
export function isHolidayInDoubt(schedule: Schedule, day: CalendarDay) {
  const { hours, closures, holidayHours } = schedule;
  if (!day.isHoliday || closures?.some(closure => fallsOn(closure, day))) {
    return false;
  }
  // "Closed on Mondays" beside "open on holidays" leaves a holiday Monday unclear.
  const isTradingDay = hours.some(period => period.day === day.weekday);
  return !holidayHours || (holidayHours.length > 0 && !isTradingDay);
}
