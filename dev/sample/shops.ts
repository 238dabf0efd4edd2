import {
  MAX_PRICE_YEN,
  type PriceCondition,
  type Restaurant,
} from '@cheap-eats/domain';
import type { Cuisine } from './cuisines.ts';
import { branchName, fillName, houseName, type Name } from './names.ts';
import type { Random } from './random.ts';

type Shop = Pick<
  Restaurant,
  'nameJa' | 'nameKana' | 'nameEn' | 'chain' | 'dishJa' | 'dishEn' | 'priceYen'
>;

function chainBranch(cuisine: Cuisine, district: Name, random: Random): Shop {
  const index = random.integer(0, cuisine.chains.length - 1);
  const chain = cuisine.chains[index]!;
  const [dishJa, dishEn, priceYen] = cuisine.dishes[index]!;
  const [nameJa, nameKana, nameEn] = branchName(chain, district);
  return {
    nameJa,
    nameKana,
    nameEn,
    chain: chain[0],
    dishJa,
    dishEn,
    priceYen,
  };
}

function independentShop(cuisine: Cuisine, random: Random): Shop {
  const signboard = random.pick(cuisine.signboards);
  const [nameJa, nameKana, nameEn] = fillName(signboard, houseName(random));
  const [dishJa, dishEn, usualYen] = random.pick(cuisine.dishes);
  const priceYen = Math.min(
    usualYen + 10 * random.integer(-10, 12),
    MAX_PRICE_YEN,
  );
  return { nameJa, nameKana, nameEn, dishJa, dishEn, priceYen };
}

export const inventShop = (cuisine: Cuisine, district: Name, random: Random) =>
  random.chance(cuisine.chainShare)
    ? chainBranch(cuisine, district, random)
    : independentShop(cuisine, random);

export function inventPriceCondition(
  { chain, category, hours, mealTimes }: Restaurant,
  random: Random,
): PriceCondition | undefined {
  const isOpenAllNight = hours.some(({ open, close }) => open === close);
  if (chain && category === 'gyudon' && isOpenAllNight) {
    return { lateSurcharge: { from: '22:00', to: '05:00', percent: 7 } };
  }
  if (chain || mealTimes.length < 2 || !random.chance(0.12)) {
    return undefined;
  }
  const meals = mealTimes.slice(0, 1);
  return random.chance(0.5)
    ? { meals }
    : { meals, days: [1, 2, 3, 4, 5], exceptHolidays: true };
}
