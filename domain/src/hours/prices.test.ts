import { expect, it } from 'vitest';
import { at } from '../../test/cities.ts';
import { isPriceOld, priceAt } from './prices.ts';

const weekdayLunch = {
  meals: ['lunch'],
  days: [1, 2, 3, 4, 5],
  exceptHolidays: true,
};
const late = { lateSurcharge: { from: '22:00', to: '05:00', percent: 7 } };

it.each([
  ['07T03:00', 480, undefined],
  ['07T11:00', 480, weekdayLunch],
  ['07T14:00', null, weekdayLunch],
  ['09T12:00', null, weekdayLunch],
  ['11T12:00', null, weekdayLunch],
  ['07T21:59', 480, late],
  ['07T22:00', 514, late],
  ['08T04:59', 514, late],
  ['08T05:00', 480, late],
])('at 2027-01-%s, ¥480 costs %s', (time, price, priceCondition) => {
  const place = { priceYen: 480, priceCondition };
  expect(priceAt(place, at(`2027-01-${time}`))).toBe(price);
});

it('calls a price old after 180 days in Japan', () => {
  expect(isPriceOld('2026-07-11', at('2027-01-07T23:59'))).toBe(false);
  expect(isPriceOld('2026-07-11', at('2027-01-08T00:00'))).toBe(true);
});
