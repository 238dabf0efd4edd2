import {
  addDays,
  deriveMealTimes,
  findCityFacts,
  japanDate,
  type PlainDate,
  type Restaurant,
} from '@cheap-eats/domain';
import { CUISINES } from './cuisines.ts';
import {
  districtsOf,
  inventAddress,
  scatter,
  type District,
} from './districts.ts';
import { createRandom, type Random } from './random.ts';
import { inventSchedule } from './schedules.ts';
import { inventPriceCondition, inventShop } from './shops.ts';
import type { Streets } from './streets.ts';

const OLD_PRICE_SHARE = 0.08;
const MAX_SITE_TRIES = 50;

interface SampleCityOptions {
  cityId: string;
  count: number;
  seed: number;
  streets?: Streets;
}

function findSite(districts: District[], streets: Streets, random: Random) {
  for (let tries = 1; ; tries++) {
    const district = random.weighted(districts);
    const near = scatter(district, random);
    const door = streets(near, random);
    // So many misses mean that the base map leaves this city out.
    if (door || tries === MAX_SITE_TRIES) {
      return { district, ...(door ?? near) };
    }
  }
}

function inventCheckDate(today: PlainDate, random: Random) {
  const age = random.chance(OLD_PRICE_SHARE)
    ? random.integer(200, 500)
    : random.integer(2, 120);
  return addDays(today, -age);
}

/** Invented places. The same seed gives the same ones on the same day. */
export function sampleCity(options: SampleCityOptions): Restaurant[] {
  const { cityId, count, seed, streets = near => near } = options;
  const city = findCityFacts(cityId);
  if (!city) {
    throw new Error(`There is no city with the id "${cityId}".`);
  }
  const random = createRandom(`${seed} ${cityId}`);
  const districts = districtsOf(city);
  const today = japanDate(Date.now());

  return Array.from({ length: count }, (_, index) => {
    const { district, lat, lng } = findSite(districts, streets, random);
    const cuisine = random.weighted(CUISINES);
    const schedule = inventSchedule(cuisine.category, random);
    const priceCheckedAt = inventCheckDate(today, random);
    const restaurant: Restaurant = {
      id: `sample-${cityId}-${String(index + 1).padStart(5, '0')}`,
      sample: true,
      cityId,
      lat: Number(lat.toFixed(6)),
      lng: Number(lng.toFixed(6)),
      addressText: inventAddress(district, random),
      category: cuisine.category,
      ...inventShop(cuisine, district.name, random),
      priceSource: 'menu',
      priceCheckedAt,
      ...schedule,
      mealTimes: deriveMealTimes(schedule.hours),
      updatedAt: `${priceCheckedAt}T00:00:00.000Z`,
    };
    const priceCondition = inventPriceCondition(restaurant, random);
    return priceCondition ? { ...restaurant, priceCondition } : restaurant;
  });
}
