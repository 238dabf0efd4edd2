import { expect, it } from 'vitest';
import { makeRestaurant } from '../../../test/support/restaurants.ts';
import { cityOf, columnsOf } from '../../test/cities.ts';
import { openCity } from './openCity.ts';

const places = [
  makeRestaurant({
    id: 'b',
    holidayHours: [{ open: '11:00', close: '15:00' }],
  }),
  makeRestaurant({ id: 'd' }),
];

const refusal = (reason, cause = '') =>
  expect.objectContaining({
    name: 'CityDataError',
    reason,
    message: expect.stringContaining(cause),
  });

it.each([[null], ['<html>Wi-Fi login</html>'], [{}], [places]])(
  'refuses what is not a city (%#)',
  json => expect(() => openCity(json)).toThrow(refusal('damaged')),
);

it('tells a newer format from damage', () => {
  expect(() => openCity({ format: 2 })).toThrow(refusal('newerFormat'));
});

it.each([
  ['nameJa', city => city.places.nameJa.pop()],
  ['nameEn', city => (city.places.nameEn[1] = null)],
  ['lat', city => (city.places.lat[0] = 139.7)],
  ['lng', city => delete city.places.lng],
  ['priceYen', city => (city.places.priceYen[1] = 1001)],
  ['priceYen', city => (city.places.priceYen[1] = 480.5)],
  ['priceYen', city => (city.places.priceYen[1] = '480')],
  ['category', city => (city.offers.category.values[0] = 'pizza')],
  ['category', city => (city.offers.category.codes[0] = 1)],
  ['dishJa', city => city.offers.dishJa.codes.pop()],
  ['offer', city => (city.places.offer[1] = 1)],
  ['ids', city => (city.places.id[1] = 'b')],
  ['schedule', city => (city.places.schedule[0] = 2)],
  ['periodSpans', city => (city.schedules.periodSpans[3] = 9)],
  ['periodSpans', city => city.schedules.periodSpans.pop()],
  ['holiday', city => (city.schedules.holidayHours.values[0] = [-1])],
  ['spans', city => (city.spans[0] = '11:00 26:00')],
])('names damage to %s (%#)', (part, damage) => {
  const columns = columnsOf(places);
  damage(columns);
  expect(() => openCity(columns)).toThrow(refusal('damaged', part));
});

it('knows which ids and rows it lacks', () => {
  const city = cityOf(places);
  const rows = [...'abcde'].map(city.rowOf);
  expect(rows).toEqual([undefined, 0, undefined, 1, undefined]);
  expect(() => city.restaurantAt(2)).toThrow('no row 2');
});
