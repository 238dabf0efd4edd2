import type {
  Closure,
  HolidayShift,
  Schedule,
  TimeSpan,
  Weekday,
} from '@cheap-eats/domain';
import { MONTH_NAMES } from '../cells/months.ts';
import { DAY_NAMES, SUNDAY, weekdayRange } from './days.ts';

const MONDAY_FIRST = weekdayRange(1, SUNDAY);
const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];
const SHIFTS: Record<HolidayShift, string> = {
  open: 'open on holidays',
  nextDay: 'next day if a holiday',
  nextWorkday: 'next working day if a holiday',
};

/** The two cells that `parseSchedule` reads back as this schedule, less its note. */
export function writeSchedule(schedule: Schedule): {
  hours: string;
  closedDays: string;
} {
  const daysBySpans = new Map<string, Weekday[]>();
  for (const day of MONDAY_FIRST) {
    const spans = writeSpans(
      schedule.hours.filter(period => period.day === day),
    );
    daysBySpans.set(spans, [...(daysBySpans.get(spans) ?? []), day]);
  }

  const lines =
    schedule.hours.length > 0
      ? [...daysBySpans].map(([spans, days]) => ({
          days: writeDays(days),
          spans,
        }))
      : [];
  const { holidayHours, holidayEveHours, closures = [] } = schedule;
  if (holidayHours) {
    lines.push({ days: 'holidays', spans: writeSpans(holidayHours) });
  }
  if (holidayEveHours) {
    lines.push({ days: 'holiday eves', spans: writeSpans(holidayEveHours) });
  }

  const open = lines
    .filter(line => line.spans)
    .map(line => `${line.days} ${line.spans}`);
  const closed = lines.filter(line => !line.spans).map(line => line.days);
  return {
    hours: open.join('; '),
    closedDays: [...closed, ...closures.map(writeClosure)].join('; '),
  };
}

/** Such as "Mon-Wed, Fri". */
export function writeDays(days: readonly Weekday[]): string {
  const runs: string[][] = [[]];
  for (const day of MONDAY_FIRST) {
    if (days.includes(day)) runs.at(-1)?.push(DAY_NAMES[day]);
    else runs.push([]);
  }
  return runs
    .flatMap(run => (run.length > 2 ? `${run[0]}-${run.at(-1)}` : run))
    .join(', ');
}

const writeSpans = (spans: TimeSpan[]) => spans.map(writeSpan).join(', ');

export function writeSpan({ open, close, lastOrder }: TimeSpan): string {
  // From 10:00 on, no leading zero shows that the clock has 24 hours.
  const nextDay = close <= open && close >= '10:00' ? ' next day' : '';
  return `${open}-${close}${nextDay}${lastOrder ? ` (LO ${lastOrder})` : ''}`;
}

function writeClosure(closure: Closure): string {
  if (closure.kind === 'dates') {
    return [...new Set([closure.from, closure.to])].map(writeDate).join(' - ');
  }
  const nth =
    closure.kind === 'nthWeekday'
      ? `${ORDINALS[closure.nth - 1] ?? 'last'} `
      : '';
  const shift = closure.onHoliday ? ` (${SHIFTS[closure.onHoliday]})` : '';
  return nth + DAY_NAMES[closure.day] + shift;
}

const writeDate = (monthDay: string) =>
  `${MONTH_NAMES[Number(monthDay.slice(0, 2)) - 1]} ${Number(monthDay.slice(3))}`;
