import type { PlainDate, Weekday } from '../records/index.ts';

export const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. ISO dates parse as UTC, so the phone's zone plays no part. */
export const toDayNumber = (date: PlainDate) => Date.parse(date) / MS_PER_DAY;

export const toPlainDate = (dayNumber: number): PlainDate =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date: PlainDate, days: number) =>
  toPlainDate(toDayNumber(date) + days);

export const daysBetween = (from: PlainDate, to: PlainDate) =>
  toDayNumber(to) - toDayNumber(from);

export const weekdayOf = (date: PlainDate) =>
  new Date(date).getUTCDay() as Weekday;

/** Whether the text is YYYY-MM-DD and names a day that exists. */
export function isPlainDate(text: string): boolean {
  const dayNumber = /^\d{4}-\d\d-\d\d$/.test(text) ? toDayNumber(text) : NaN;
  return !Number.isNaN(dayNumber) && toPlainDate(dayNumber) === text;
}
