/* eslint-disable no-bitwise -- A place's traits are bits, so that one test applies every filter. */
import { addSurcharge, surchargeAt } from '../hours/prices.ts';
import { BUDGETS, CATEGORIES, MEAL_TIMES } from '../records/index.ts';
import type { FilterState, MealTime } from '../records/index.ts';
import { japanMoment } from '../time/index.ts';
import type { CityTables } from './columns/parse.ts';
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

const lastingTraits = rememberLast(({ size, places }: CityTables) => {
  const { category, mealTimes, priceCondition, priceYen } = places;
  const ofCategory = category.values.map(value => bitsOf([value]));
  const ofHours = mealTimes.values.map(mealBits);
  const ofCondition = priceCondition.values.map(condition =>
    mealBits(condition?.meals ?? MEAL_TIMES),
  );
  const traits = new Int32Array(size);
  for (let row = 0; row < size; row++) {
    traits[row] =
      ofCategory[category.codes[row]!]! |
      ofHours[mealTimes.codes[row]!]! |
      ofCondition[priceCondition.codes[row]!]! |
      priceBits(priceYen[row]!);
  }
  return traits;
});

const traitsAt = rememberLast((city: CityTables, instant: number) => {
  const { schedule, priceCondition, priceYen } = city.places;
  const moment = japanMoment(instant);
  const serving = schedulesServing(city, moment);
  const surcharges = priceCondition.values.map(condition =>
    surchargeAt(condition ?? {}, moment),
  );
  const traits = lastingTraits(city).slice();
  for (let row = 0; row < city.size; row++) {
    const percent = surcharges[priceCondition.codes[row]!];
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
    `over ${maxPrice}`,
    'not on offer',
  ]);
}

/** The rows that pass the filters, in the order given. A null `instant` means any time. */
export function filterRows(
  city: CityTables,
  rows: Uint32Array,
  filters: FilterState,
  instant: number | null,
): Uint32Array {
  const traits =
    instant === null ? lastingTraits(city) : traitsAt(city, instant);
  const ruledOut = ruledOutBy(filters);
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
