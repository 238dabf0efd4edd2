import type { ClockTime } from '../records/index.ts';

export const MINUTES_PER_DAY = 1440;

// Thousands of schedules share the same few times.
const knownMinutes = new Map<ClockTime, number>();

export function toMinutes(time: ClockTime): number {
  let minutes = knownMinutes.get(time);
  if (minutes === undefined) {
    minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    knownMinutes.set(time, minutes);
  }
  return minutes;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The minute of the day, for a count that may run into another day. */
export const wrapMinutes = (minutes: number) =>
  ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;

/** Wraps round midnight: 26 hours is 02:00. */
export function toClockTime(minutes: number): ClockTime {
  const minuteOfDay = wrapMinutes(minutes);
  return `${twoDigits(Math.floor(minuteOfDay / 60))}:${twoDigits(minuteOfDay % 60)}`;
}
