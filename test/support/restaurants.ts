import {
  DEFAULT_CITY_ID,
  deriveMealTimes,
  findCityFacts,
  unpublishedCity,
  WEEKDAYS,
} from '@cheap-eats/domain';
import type {
  City,
  ClockTime,
  OpeningPeriod,
  Restaurant,
} from '@cheap-eats/domain';

export const everyDay = (
  open: ClockTime,
  close: ClockTime,
  lastOrder?: ClockTime,
): OpeningPeriod[] =>
  WEEKDAYS.map(day => ({ day, open, close, ...(lastOrder && { lastOrder }) }));

/** A covered city, unpublished unless the overrides say otherwise. */
export function makeCity(id: string, overrides: Partial<City> = {}): City {
  const facts = findCityFacts(id);
  if (!facts) {
    throw new Error(`No covered city has the id "${id}"`);
  }
  return { ...unpublishedCity(facts), ...overrides };
}

let made = 0;

/** An invented place with a fresh id, at its city's centre, open 11:00 to 22:00. */
export function makeRestaurant(
  overrides: Partial<Restaurant> = {},
): Restaurant {
  const { cityId = DEFAULT_CITY_ID, hours = everyDay('11:00', '22:00') } =
    overrides;
  const city = findCityFacts(cityId) ?? makeCity(DEFAULT_CITY_ID);
  made += 1;
  return {
    id: `place-${String(made).padStart(5, '0')}`,
    cityId,
    nameJa: 'ひなた食堂',
    nameEn: 'Hinata Shokudo',
    lat: city.centerLat,
    lng: city.centerLng,
    category: 'teishoku',
    priceYen: 480,
    priceSource: 'menu',
    priceCheckedAt: '2026-12-01',
    hours,
    mealTimes: deriveMealTimes(hours),
    addressText: '本町1-2-3',
    updatedAt: '2026-12-01T00:00:00.000Z',
    ...overrides,
  };
}
