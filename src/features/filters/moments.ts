import {
  addDays,
  instantInJapan,
  japanDate,
  japanMoment,
  toClockTime,
  type FilterState,
} from '@cheap-eats/domain';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export type Moment = NonNullable<FilterState['openAt']>;

export const STEP_MINUTES = 10;
const STEP = STEP_MINUTES * millisecondsInMinute;
const DAYS_ON_OFFER = 7;

function momentAt(instant: number): Moment {
  const { date, minuteOfDay } = japanMoment(instant);
  return { date, time: toClockTime(minuteOfDay) };
}

const nextMultiple = (instant: number, step: number) =>
  (Math.floor(instant / step) + 1) * step;

export const nextFullHour = (now: number) =>
  momentAt(nextMultiple(now, millisecondsInHour));

export const daysOnOffer = (now: number) =>
  Array.from({ length: DAYS_ON_OFFER }, (_, days) =>
    addDays(japanDate(now), days),
  );

/** Moves a moment, keeping it in the future and within the days on offer. */
export function shifted(moment: Moment, minutes: number, now: number): Moment {
  const earliest = nextMultiple(now, STEP);
  const end = instantInJapan(addDays(japanDate(now), DAYS_ON_OFFER), '00:00');
  const wanted =
    instantInJapan(moment.date, moment.time) + minutes * millisecondsInMinute;
  return momentAt(Math.min(Math.max(wanted, earliest), end - STEP));
}
