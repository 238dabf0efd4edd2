import {
  toClockTime,
  WEEKDAYS,
  type Bilingual,
  type Category,
  type Closure,
  type Schedule,
  type TimeSpan,
  type Weekday,
} from '@cheap-eats/domain';
import type { Random } from './random.ts';

const UNKNOWN_SHARE = 0.04;
const OWN_HOURS_SHARE = 1 / 3;

/** In hours from midnight, so that 26 is two the next morning. */
type Shift = [open: number, close: number];

// prettier-ignore
const USUAL_DAYS: Record<Category, Shift[][]> = {
  ramen: [[[11, 22]], [[11, 15], [17, 22]], [[11, 26]], [[18, 26]]],
  gyudon: [[[0, 24]], [[5, 26]], [[7, 23]]],
  curry: [[[11, 22]], [[11, 15], [17, 21]], [[11, 16]]],
  teishoku: [[[11, 14], [17, 21]], [[7, 21]], [[11, 22]], [[6, 14]]],
  sushi: [[[11, 22]], [[11, 14], [17, 22]]],
  udon_soba: [[[7, 21]], [[10, 20]], [[11, 15]], [[6, 23]]],
  izakaya: [[[17, 24]], [[18, 26]], [[11.5, 14], [17, 23]]],
  cafe: [[[7, 20]], [[8, 18]], [[10, 17]]],
  conbini: [[[0, 24]], [[0, 24]], [[6, 24]]],
  other: [[[11, 22]], [[11, 14], [17, 23]]],
};

const NEW_YEAR: Closure = { kind: 'dates', from: '12-31', to: '01-03' };
const OBON: Closure = { kind: 'dates', from: '08-13', to: '08-16' };

const NOTES: Bilingual[] = [
  { en: 'Closed on irregular days', ja: '不定休' },
  { en: 'Closes early when sold out', ja: '売り切れ次第終了' },
];

const clockTime = (hour: number) => toClockTime((hour % 24) * 60);

const toSpan = ([open, close]: Shift, hasLastOrder = false): TimeSpan => ({
  open: clockTime(open),
  close: clockTime(close),
  ...(hasLastOrder && { lastOrder: clockTime(close - 0.5) }),
});

const weekOf = (spansOn: (day: Weekday) => TimeSpan[]) =>
  WEEKDAYS.flatMap(day => spansOn(day).map(span => ({ day, ...span })));

function inventClosures(tradingDay: Weekday, random: Random): Closure[] {
  const nth = random.pick([1, 2, 3, -1]);
  return random.pick<Closure[]>([
    [NEW_YEAR],
    [NEW_YEAR, OBON],
    [{ kind: 'nthWeekday', day: tradingDay, nth }],
    [{ kind: 'weekday', day: tradingDay, onHoliday: 'nextDay' }],
  ]);
}

function ownSchedule(category: Category, random: Random): Schedule {
  const usualDay = random.pick(
    USUAL_DAYS[category].filter(day => day.every(([open]) => open > 0)),
  );
  const hasLastOrder = random.chance(0.5);
  const inventDay = () =>
    usualDay.map(([open, close]) =>
      toSpan(
        [open + random.integer(-1, 2) / 2, close + random.integer(-1, 2) / 2],
        hasLastOrder,
      ),
    );
  const weekday = inventDay();
  const weekend = random.chance(0.6) ? inventDay() : weekday;
  const restDay = random.chance(0.6) ? random.pick(WEEKDAYS) : undefined;
  const hours = weekOf(day =>
    day === 0 || day === 6 ? weekend : weekday,
  ).filter(({ day }) => day !== restDay);
  return {
    hours,
    ...(random.chance(0.3) && { holidayHours: random.pick([weekend, []]) }),
    ...(random.chance(0.3) && {
      closures: inventClosures(random.pick(hours).day, random),
    }),
    ...(random.chance(0.1) && { hoursNote: random.pick(NOTES) }),
  };
}

export function inventSchedule(category: Category, random: Random): Schedule {
  const draw = random.next();
  if (draw < UNKNOWN_SHARE) {
    return { hours: [] };
  }
  if (draw < UNKNOWN_SHARE + OWN_HOURS_SHARE) {
    return ownSchedule(category, random);
  }
  const spans = random.pick(USUAL_DAYS[category]).map(shift => toSpan(shift));
  return { hours: weekOf(() => spans) };
}
