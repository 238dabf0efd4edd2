import { describe, expect, it } from 'vitest';
import { everyDay, makeRestaurant } from '../../../test/support/restaurants.ts';
import { at, cityOf, idsFound } from '../../test/cities.ts';

const cityWith = places =>
  cityOf(
    Object.entries(places).map(([id, fields]) =>
      makeRestaurant({ id, ...fields }),
    ),
  );

describe('Open now', () => {
  const city = cityWith({
    day: { hours: everyDay('11:00', '22:00'), holidayHours: [] },
    lastOrder: { hours: everyDay('17:00', '00:00', '23:30') },
    night: { hours: everyDay('18:00', '02:00') },
    unknown: { hours: [] },
  });

  it.each([
    ['07T12:00', ['day']],
    ['07T23:29', ['lastOrder', 'night']],
    ['07T23:40', ['night']],
    ['08T01:59', ['night']],
    ['08T02:00', []],
    ['11T12:00', []],
  ])('at 2027-01-%s keeps %o', (time, ids) => {
    const query = { filters: { openNow: true }, now: at(`2027-01-${time}`) };
    expect(idsFound(city, query)).toEqual(ids);
  });
});

describe('a ¥480 price with a condition', () => {
  const hours = everyDay('00:00', '00:00');
  const lateSurcharge = { from: '22:00', to: '05:00', percent: 7 };
  const city = cityWith({
    late: { hours, priceCondition: { lateSurcharge } },
    lunch: {
      hours,
      priceCondition: { meals: ['lunch'], days: [1, 2, 3, 4, 5] },
    },
  });
  const openAt = (day, time) => ({ openAt: { date: `2027-01-${day}`, time } });

  it.each([
    [{}, ['late', 'lunch']],
    [{ mealTime: 'lunch' }, ['late', 'lunch']],
    [{ mealTime: 'dinner' }, ['late']],
    [openAt('07', '12:10'), ['late', 'lunch']],
    [openAt('07', '15:00'), ['late']],
    [openAt('09', '12:10'), ['late']],
    [openAt('07', '23:00'), []],
    [{ ...openAt('07', '23:00'), maxPrice: 800 }, ['late']],
  ])('at ¥500 with %j keeps %o', (chosen, ids) => {
    const filters = { maxPrice: 500, ...chosen };
    expect(idsFound(city, { filters })).toEqual(ids);
  });
});

describe('order and reach', () => {
  const north = meters => 35.6814 + meters / 111_195;
  const city = cityWith({
    far: { lat: north(2000), priceYen: 300 },
    middle: { lat: north(630), priceYen: 480 },
    near: { lat: north(100), priceYen: 480 },
    nearTwin: { lat: north(100), priceYen: 480 },
    nextDoor: { lat: north(5), priceYen: 900 },
  });

  it.each([
    [{ sort: 'nearest' }, 'nextDoor near nearTwin middle far'],
    [{ sort: 'cheapest' }, 'far near nearTwin middle nextDoor'],
    [{ sort: 'cheapest', maxWalkMinutes: 10 }, 'near nearTwin middle nextDoor'],
    [{ sort: 'nearest', maxWalkMinutes: 5 }, 'nextDoor near nearTwin'],
  ])('%o gives %s', (filters, ids) => {
    expect(idsFound(city, { filters }).join(' ')).toBe(ids);
  });
});
