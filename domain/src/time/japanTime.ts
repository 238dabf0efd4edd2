import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import type { ClockTime, PlainDate, Weekday } from '../records/index.ts';
import { toMinutes, wrapMinutes } from './clockTime.ts';
import {
  MS_PER_DAY,
  toDayNumber,
  toPlainDate,
  weekdayOf,
} from './plainDate.ts';

const MS_PER_MINUTE = 60_000;

// Japan has no daylight saving, so one offset serves every instant. Adding it
// avoids toZonedTime, which is an hour out in the phone's own daylight-saving gap.
const JAPAN_OFFSET_MS = getTimezoneOffset('Asia/Tokyo', Date.UTC(2020, 0));

export interface JapanMoment {
  date: PlainDate;
  weekday: Weekday;
  minuteOfDay: number;
}

export const japanDate = (now: number) =>
  toPlainDate(Math.floor((now + JAPAN_OFFSET_MS) / MS_PER_DAY));

export function japanMoment(now: number): JapanMoment {
  const date = japanDate(now);
  const minutes = Math.floor((now + JAPAN_OFFSET_MS) / MS_PER_MINUTE);
  return { date, weekday: weekdayOf(date), minuteOfDay: wrapMinutes(minutes) };
}

export const instantInJapan = (date: PlainDate, time: ClockTime) =>
  toDayNumber(date) * MS_PER_DAY +
  toMinutes(time) * MS_PER_MINUTE -
  JAPAN_OFFSET_MS;
