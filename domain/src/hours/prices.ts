import type {
  ClockTime,
  PlainDate,
  PriceCondition,
  Restaurant,
} from '../records/index.ts';
import {
  daysBetween,
  isHoliday,
  japanDate,
  japanMoment,
  toMinutes,
  type JapanMoment,
} from '../time/index.ts';
import { MEAL_HOURS } from './mealTimes.ts';

const PRICE_FRESH_DAYS = 180;

export const isPriceOld = (priceCheckedAt: PlainDate, now: number) =>
  daysBetween(priceCheckedAt, japanDate(now)) > PRICE_FRESH_DAYS;

function isBetween(minute: number, from: ClockTime, to: ClockTime): boolean {
  const hasBegun = minute >= toMinutes(from);
  const hasEnded = minute >= toMinutes(to);
  return from < to ? hasBegun && !hasEnded : hasBegun || !hasEnded;
}

/** The percentage added at a moment, or null when the price is not on offer then. */
export function surchargeAt(
  { meals, days, exceptHolidays, lateSurcharge: late }: PriceCondition,
  { date, weekday, minuteOfDay }: JapanMoment,
): number | null {
  const isItsMeal =
    meals?.some(meal =>
      isBetween(minuteOfDay, MEAL_HOURS[meal].open, MEAL_HOURS[meal].close),
    ) ?? true;
  const isItsDay = days?.includes(weekday) ?? true;
  if (!isItsMeal || !isItsDay || (exceptHolidays && isHoliday(date))) {
    return null;
  }
  return late && isBetween(minuteOfDay, late.from, late.to) ? late.percent : 0;
}

/** Rounds up, so that a meal never costs more than the app said. */
export const addSurcharge = (priceYen: number, percent: number) =>
  priceYen + Math.ceil((priceYen * percent) / 100);

/** What the listed meal costs at an instant, or null when it is not on offer then. */
export function priceAt(
  place: Pick<Restaurant, 'priceYen' | 'priceCondition'>,
  now: number,
): number | null {
  const percent = surchargeAt(place.priceCondition ?? {}, japanMoment(now));
  return percent === null ? null : addSurcharge(place.priceYen, percent);
}
