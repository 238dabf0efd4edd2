import type { Bilingual, ClockTime, Weekday } from './basics.ts';

/** A `close` before `open` runs past midnight; equal times mean 24 hours. */
export interface TimeSpan {
  open: ClockTime;
  close: ClockTime;
  lastOrder?: ClockTime;
}

/** A period belongs to the day on which it starts. */
export interface OpeningPeriod extends TimeSpan {
  day: Weekday;
}

/**
 * What happens when a closed day is a public holiday: the place opens, and
 * closes on no other day, on the next day, or on the next working day instead.
 */
export type HolidayShift = 'open' | 'nextDay' | 'nextWorkday';

export type Closure =
  /** Every year, as MM-DD with both ends included. May cross New Year. */
  | { kind: 'dates'; from: string; to: string }
  /** The second Thursday, say. An `nth` of -1 is the month's last. */
  | { kind: 'nthWeekday'; day: Weekday; nth: number; onHoliday?: HolidayShift }
  /**
   * A closed weekday that gives way to holidays; `hours` still lists its
   * periods. A weekday that is always closed simply has no period.
   */
  | { kind: 'weekday'; day: Weekday; onHoliday: HolidayShift };

export interface Schedule {
  /** No periods means unknown. A missing day means closed. */
  hours: OpeningPeriod[];
  /** Replace a trading day's periods on public holidays. Empty means closed. */
  holidayHours?: TimeSpan[];
  /** Replace a trading day's periods on the day before a public holiday. */
  holidayEveHours?: TimeSpan[];
  closures?: Closure[];
  /** What no rule can say, such as "closed on irregular days". */
  hoursNote?: Bilingual;
}
