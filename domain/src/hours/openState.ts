import type { ClockTime, PlainDate, Schedule } from '../records/index.ts';
import { calendarDay } from '../time/calendarDay.ts';
import { MINUTES_PER_DAY, toClockTime } from '../time/clockTime.ts';
import { japanMoment } from '../time/japanTime.ts';
import { toDayNumber } from '../time/plainDate.ts';
import { isHolidayInDoubt } from './daySpans.ts';
import { stretchesAround } from './stretches.ts';

const SOON_MINUTES = 30;
const WEEK_DAYS = 7;
const YEAR_DAYS = 366;

/** A moment to come, in Japan. */
export interface Upcoming {
  date: PlainDate;
  time: ClockTime;
  /** In calendar days: 0 is today. */
  daysAhead: number;
  inMinutes: number;
}

type Phase =
  | { kind: 'unknown' }
  | { kind: 'alwaysOpen' }
  | { kind: 'open'; closes: Upcoming; lastOrder: Upcoming | null }
  | { kind: 'closingSoon'; closes: Upcoming; lastOrder: null }
  | { kind: 'lastOrderSoon'; closes: Upcoming; lastOrder: Upcoming }
  | { kind: 'lastOrderPassed'; closes: Upcoming; opens: Upcoming | null }
  /** `opens` is null when the place stays shut for over a year. */
  | { kind: 'closed'; opens: Upcoming | null };

export type OpenState = Phase & {
  /** It is a public holiday, and these are only the usual hours. */
  holidayDoubt: boolean;
};

function phaseAt(schedule: Schedule, today: number, minute: number): Phase {
  function upcoming(at: number): Upcoming {
    const daysAhead = Math.floor(at / MINUTES_PER_DAY);
    const { date } = calendarDay(today + daysAhead);
    return { date, time: toClockTime(at), daysAhead, inMinutes: at - minute };
  }

  const week = stretchesAround(schedule, today, WEEK_DAYS);

  function nextOpening(): Upcoming | null {
    const isAhead = ({ open }: { open: number }) => open > minute;
    const next =
      week.find(isAhead) ??
      stretchesAround(schedule, today, YEAR_DAYS).find(isAhead);
    return next ? upcoming(next.open) : null;
  }

  const current = week.find(
    ({ open, close }) => open <= minute && minute < close,
  );
  if (!current) {
    return { kind: 'closed', opens: nextOpening() };
  }
  if (current.close - minute >= WEEK_DAYS * MINUTES_PER_DAY) {
    return { kind: 'alwaysOpen' };
  }

  const closes = upcoming(current.close);
  if (minute >= current.lastOrder) {
    return { kind: 'lastOrderPassed', closes, opens: nextOpening() };
  }
  const endsSoon = current.lastOrder - minute <= SOON_MINUTES;
  if (current.lastOrder === current.close) {
    return { kind: endsSoon ? 'closingSoon' : 'open', closes, lastOrder: null };
  }
  const lastOrder = upcoming(current.lastOrder);
  return { kind: endsSoon ? 'lastOrderSoon' : 'open', closes, lastOrder };
}

export function openStateAt(schedule: Schedule, now: number): OpenState {
  if (schedule.hours.length === 0) {
    return { kind: 'unknown', holidayDoubt: false };
  }
  const { date, minuteOfDay } = japanMoment(now);
  const today = toDayNumber(date);
  return {
    ...phaseAt(schedule, today, minuteOfDay),
    holidayDoubt: isHolidayInDoubt(schedule, calendarDay(today)),
  };
}

/** Whether a place that serves now will have stopped after a walk of this length. */
export const stopsServingWithin = (state: OpenState, minutes: number) =>
  'lastOrder' in state &&
  (state.lastOrder ?? state.closes).inMinutes <= minutes;
