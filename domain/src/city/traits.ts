/* eslint-disable no-bitwise -- A place's traits are bits, so that one test applies every filter. */
import { addSurcharge, surchargeAt } from '../hours/prices.ts';
import {
  BUDGETS,
  CATEGORIES,
  MAX_PRICE_YEN,
  MEAL_TIMES,
} from '../records/index.ts';
import type { FilterState, MealTime } from '../records/index.ts';
import { japanMoment } from '../time/index.ts';
import type { CityTables } from './columns/parse.ts';
import { mapShared } from './columns/shared.ts';
import { rememberLast } from './rememberLast.ts';
import { schedulesServing } from './serving.ts';

/** Each is a reason that some filter has to rule a place out. */
const TRAITS = [
  ...CATEGORIES,
  ...MEAL_TIMES.map(meal => `no ${meal}` as const),
  ...BUDGETS.map(budget => `over ${budget}` as const),
  'not on offer' as const,
];

const bitsOf = (traits: typeof TRAITS) =>
  traits.reduce((bits, trait) => bits | (1 << TRAITS.indexOf(trait)), 0);

const NOT_ON_OFFER = bitsOf(['not on offer']);

/** Only the time of day brings these: a surcharge can pass the top budget. */
const NEVER_WANTED = NOT_ON_OFFER | bitsOf([`over ${MAX_PRICE_YEN}`]);

const mealBits = (served: readonly MealTime[]) =>
  bitsOf(
    MEAL_TIMES.filter(meal => !served.includes(meal)).map(
      meal => `no ${meal}` as const,
    ),
  );

const knownPriceBits = new Map<number, number>();

function priceBits(priceYen: number): number {
  let bits = knownPriceBits.get(priceYen);
  if (bits === undefined) {
    const exceeded = BUDGETS.filter(budget => priceYen > budget);
    bits = bitsOf(exceeded.map(budget => `over ${budget}` as const));
    knownPriceBits.set(priceYen, bits);
  }
  return bits;
}

const lastingTraits = rememberLast((city: CityTables) => {
  const { offer, schedule, priceYen } = city.places;
  const ofCategory = mapShared(city.offers.category, value => bitsOf([value]));
  const ofCondition = mapShared(city.offers.priceCondition, condition =>
    mealBits(condition?.meals ?? MEAL_TIMES),
  );
  const ofHours = mapShared(city.schedules.mealTimes, mealBits);
  const traits = new Int32Array(city.size);
  for (let row = 0; row < city.size; row++) {
    traits[row] =
      ofCategory[offer[row]!]! |
      ofCondition[offer[row]!]! |
      ofHours[schedule[row]!]! |
      priceBits(priceYen[row]!);
  }
  return traits;
});

const traitsAt = rememberLast((city: CityTables, instant: number) => {
  const { offer, schedule, priceYen } = city.places;
  const moment = japanMoment(instant);
  const serving = schedulesServing(city, moment);
  const surcharges = mapShared(city.offers.priceCondition, condition =>
    surchargeAt(condition ?? {}, moment),
  );
  const traits = lastingTraits(city).slice();
  for (let row = 0; row < city.size; row++) {
    const percent = surcharges[offer[row]!];
    if (percent === null || !serving[schedule[row]!]) {
      traits[row] = NOT_ON_OFFER;
    } else if (percent) {
      traits[row]! |= priceBits(addSurcharge(priceYen[row]!, percent));
    }
  }
  return traits;
});

function ruledOutBy({ categories, mealTime, maxPrice }: FilterState): number {
  const isUnwanted = (category: (typeof CATEGORIES)[number]) =>
    categories.length > 0 && !categories.includes(category);
  return bitsOf([
    ...CATEGORIES.filter(isUnwanted),
    ...(mealTime === 'any' ? [] : [`no ${mealTime}` as const]),
    ...(maxPrice < MAX_PRICE_YEN ? [`over ${maxPrice}` as const] : []),
  ]);
}

/** The rows that pass the filters, in the order given. A null `instant` means any time. */
export function filterRows(
  city: CityTables,
  rows: Uint32Array,
  filters: FilterState,
  instant: number | null,
): Uint32Array {
  const ruledOut = ruledOutBy(filters) | (instant === null ? 0 : NEVER_WANTED);
  if (!ruledOut) {
    return rows;
  }
  const traits =
    instant === null ? lastingTraits(city) : traitsAt(city, instant);
  const kept = new Uint32Array(rows.length);
  let count = 0;
  for (let i = 0, size = rows.length; i < size; i++) {
    const row = rows[i]!;
    if (!(traits[row]! & ruledOut)) {
      kept[count++] = row;
    }
  }
  return kept.subarray(0, count);
}
