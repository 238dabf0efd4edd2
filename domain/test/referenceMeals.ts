// Filtering and sorting again, one record at a time.
import { haversineMeters, walkingMinutes } from '../src/index.ts';
import {
  DAY,
  holiday,
  minutesIn,
  minutesOf,
  timeline,
  weekday,
} from './referenceHours.ts';

const tokyoClock = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Tokyo',
  dateStyle: 'short',
  timeStyle: 'short',
});

export function inTokyo(now) {
  const [date, time] = tokyoClock.format(now).split(' ');
  return { date, time };
}

const MEAL_HOURS = { breakfast: [6, 10], lunch: [11, 14], dinner: [17, 21] };

const mealAt = minute =>
  Object.keys(MEAL_HOURS).find(meal => {
    const [from, to] = MEAL_HOURS[meal];
    return minute >= from * 60 && minute < to * 60;
  });

export function mealsOf(hours) {
  const seen = hours.flatMap(minutesIn).map(({ at }) => mealAt(at % DAY));
  return Object.keys(MEAL_HOURS).filter(meal => seen.includes(meal));
}

function servesWithin(place, budget, { date, time }) {
  const minute = minutesOf(time);
  const {
    meals,
    days,
    exceptHolidays,
    lateSurcharge: late,
  } = place.priceCondition ?? {};
  const isLate =
    late &&
    minutesIn({ open: late.from, close: late.to }).some(
      ({ at }) => at % DAY === minute,
    );
  return (
    (!meals || meals.includes(mealAt(minute))) &&
    (!days || days.includes(weekday(date))) &&
    !(exceptHolidays && holiday(date)) &&
    place.priceYen * (100 + (isLate ? late.percent : 0)) <= budget * 100 &&
    timeline(place, date, 1)[minute] === 'serving'
  );
}

export function matchingIds(places, { filters, origin, now }) {
  const { categories, mealTime, maxPrice, maxWalkMinutes, sort } = filters;
  const moment = filters.openNow ? inTokyo(now) : filters.openAt;
  const meters = place => haversineMeters(origin, place);
  const offersMeal = ({ mealTimes, priceCondition }) =>
    mealTimes.includes(mealTime) &&
    (priceCondition?.meals ?? mealTimes).includes(mealTime);

  return places
    .filter(place => place.priceYen <= maxPrice)
    .filter(place => !categories.length || categories.includes(place.category))
    .filter(place => mealTime === 'any' || offersMeal(place))
    .filter(
      place => walkingMinutes(meters(place)) <= (maxWalkMinutes ?? Infinity),
    )
    .filter(place => !moment || servesWithin(place, maxPrice, moment))
    .sort(
      (a, b) =>
        (sort === 'cheapest' && a.priceYen - b.priceYen) ||
        meters(a) - meters(b) ||
        (a.id < b.id ? -1 : 1),
    )
    .map(place => place.id);
}
