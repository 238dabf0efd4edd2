import {
  spansOn,
  weekdayOf,
  type PlainDate,
  type Schedule,
  type TimeSpan,
  type Weekday,
} from '@cheap-eats/domain';

const WEEK_FROM_MONDAY: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

function usualSpans({ hours, closures }: Schedule, day: Weekday): TimeSpan[] {
  const isClosedDay = closures?.some(
    closure => closure.kind === 'weekday' && closure.day === day,
  );
  return isClosedDay ? [] : hours.filter(period => period.day === day);
}

/** The usual week, except that today shows what really applies, holidays included. */
export const hoursTable = (schedule: Schedule, today: PlainDate) =>
  WEEK_FROM_MONDAY.map(day => {
    const isToday = day === weekdayOf(today);
    const spans = isToday
      ? spansOn(schedule, today)
      : usualSpans(schedule, day);
    return { day, isToday, spans };
  });
