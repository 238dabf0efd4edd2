import fc from 'fast-check';
import {
  BUDGETS,
  CATEGORIES,
  deriveMealTimes,
  MEAL_TIMES,
  SORTS,
  toClockTime,
  WALK_LIMITS,
  WEEKDAYS,
} from '../src/index.ts';

const oneOf = values => fc.constantFrom(...values);
const upTo = (maxLength, item) => fc.array(item, { maxLength, size: 'max' });
const record = (required, optional = {}) =>
  fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );

// Mostly on a coarse grid, so that periods often touch and overlap.
const minuteOfDay = fc.oneof(
  { arbitrary: fc.nat(7).map(step => step * 180), weight: 3 },
  fc.nat(23).map(hour => hour * 60),
  fc.nat(1439),
);
const clockTime = minuteOfDay.map(toClockTime);
const weekday = oneOf(WEEKDAYS);

const span = fc
  .tuple(minuteOfDay, minuteOfDay, oneOf([null, null, 0, 30, 120]))
  .map(([open, close, margin]) => {
    const length = (close - open + 1440) % 1440 || 1440;
    const times = { open: toClockTime(open), close: toClockTime(close) };
    return margin === null || margin >= length
      ? times
      : { ...times, lastOrder: toClockTime(close - margin) };
  });

const period = fc.tuple(weekday, span).map(([day, s]) => ({ day, ...s }));
const sameEveryDay = upTo(2, span).map(spans =>
  spans.flatMap(s => WEEKDAYS.map(day => ({ day, ...s }))),
);

const onHoliday = oneOf(['open', 'nextDay', 'nextWorkday']);
const monthDay = oneOf(['01-01', '01-03', '01-12', '05-04', '05-06', '12-30']);
const closure = fc.oneof(
  record({ kind: oneOf(['dates']), from: monthDay, to: monthDay }),
  record({ kind: oneOf(['weekday']), day: weekday, onHoliday }),
  record(
    { kind: oneOf(['nthWeekday']), day: weekday, nth: oneOf([-1, 1, 2, 4, 5]) },
    { onHoliday },
  ),
);

export const schedule = record(
  { hours: fc.oneof(upTo(12, period), sameEveryDay) },
  {
    holidayHours: upTo(2, span),
    holidayEveHours: upTo(2, span),
    closures: upTo(2, closure),
    hoursNote: record({ en: fc.string(), ja: fc.string() }),
  },
);

/** Round New Year, a holiday Monday, a substitute holiday, Golden Week, and none. */
export const WEEK_STARTS = [
  '2026-12-28',
  '2027-01-08',
  '2027-03-19',
  '2027-05-01',
  '2027-06-25',
];

export const instant = fc
  .tuple(oneOf(WEEK_STARTS), fc.nat(6), minuteOfDay, fc.nat(59_999))
  .map(
    ([start, days, minutes, ms]) =>
      Date.parse(`${start}T00:00+09:00`) + (days * 1440 + minutes) * 60e3 + ms,
  );

// A coarse grid again, so that places share a spot or mirror one another.
const near = centre =>
  fc.oneof(
    fc.integer({ min: -3, max: 3 }).map(step => centre + step * 0.002),
    fc.double({ min: centre - 0.02, max: centre + 0.02, noNaN: true }),
  );
const position = { lat: near(35.68), lng: near(139.76) };

export const origin = fc.oneof(
  { arbitrary: record(position), weight: 4 },
  oneOf([
    { lat: 48.8566, lng: 2.3522 },
    { lat: -35.68, lng: -40.24 },
  ]),
);

const priceCondition = record(
  {},
  {
    meals: fc.subarray([...MEAL_TIMES], { minLength: 1 }),
    days: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    exceptHolidays: oneOf([true]),
    lateSurcharge: record({
      from: oneOf(['22:00', '00:00']),
      to: oneOf(['05:00']),
      percent: oneOf([7, 10]),
    }),
  },
);

const text = fc.oneof(fc.string({ unit: 'grapheme' }), oneOf(['a\nb', '"\\']));

const place = record(
  {
    ...position,
    id: fc.string({ minLength: 1 }),
    cityId: oneOf(['tokyo']),
    nameJa: text,
    nameEn: text,
    addressText: text,
    category: oneOf(CATEGORIES),
    priceYen: oneOf([1, 467, 468, 500, 501, 800, 801, 980, 1000]),
    priceSource: oneOf(['menu']),
    priceCheckedAt: oneOf(WEEK_STARTS),
    updatedAt: oneOf(['2025-03-02T00:00:00Z', '2026-12-01T03:04:05.678Z']),
  },
  {
    nameKana: text,
    chain: text,
    dishJa: text,
    dishEn: text,
    priceCondition,
    sample: oneOf([true]),
  },
);

export const restaurants = fc.uniqueArray(
  fc.tuple(place, schedule).map(([facts, times]) => ({
    ...facts,
    ...times,
    mealTimes: deriveMealTimes(times.hours),
  })),
  { selector: ({ id }) => id, maxLength: 60, size: 'max' },
);

export const filters = record({
  openNow: fc.boolean(),
  openAt: fc.oneof(
    oneOf([null]),
    record({ date: oneOf([...WEEK_STARTS, '2027-01-11']), time: clockTime }),
  ),
  mealTime: oneOf(['any', 'any', ...MEAL_TIMES]),
  maxPrice: oneOf(BUDGETS),
  categories: fc.oneof(oneOf([[]]), fc.subarray([...CATEGORIES])),
  maxWalkMinutes: oneOf([null, null, ...WALK_LIMITS]),
  sort: oneOf(SORTS),
}).map(chosen => (chosen.openNow ? { ...chosen, openAt: null } : chosen));
