import fc from 'fast-check';
import { expect, it } from 'vitest';
import { makeRestaurant } from '../../test/support/restaurants.ts';
import { DEFAULT_FILTERS, pinsInView } from '../src/index.ts';
import * as arbitrary from './arbitraries.ts';
import { cityOf, columnsOf, idsFound, rowsFound } from './cities.ts';
import { matchingIds } from './referenceMeals.ts';

it('gives back every restaurant as it went in', () => {
  fc.assert(
    fc.property(arbitrary.restaurants, places => {
      const city = cityOf(places);
      const found = places.map(({ id }) => city.restaurantAt(city.rowOf(id)));
      expect(city.size).toBe(places.length);
      expect(found).toStrictEqual(places);
    }),
  );
});

it('writes the same bytes whatever the order of records and keys', () => {
  const reverseKeys = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  fc.assert(
    fc.property(arbitrary.restaurants, places => {
      const shuffled = JSON.parse(
        JSON.stringify(places),
        reverseKeys,
      ).reverse();
      expect(JSON.stringify(columnsOf(shuffled))).toBe(
        JSON.stringify(columnsOf(places)),
      );
    }),
    { numRuns: 30 },
  );
});

it('finds and sorts as the reference does, while one thing after another changes', () => {
  const parts = {
    filters: arbitrary.filters,
    origin: arbitrary.origin,
    now: arbitrary.instant,
  };
  const changes = fc.array(fc.record(parts, { requiredKeys: [] }));
  fc.assert(
    fc.property(
      arbitrary.restaurants,
      fc.record(parts),
      changes,
      (places, first, later) => {
        const city = cityOf(places);
        let query = {};
        for (const change of [first, ...later]) {
          query = { ...query, ...change };
          expect(idsFound(city, query)).toEqual(matchingIds(places, query));
        }
      },
    ),
    { numRuns: 60 },
  );
});

it('puts each match under one pin, which is the cheapest of its group', () => {
  const zoom = fc.double({ min: 0, max: 20, noNaN: true });
  fc.assert(
    fc.property(arbitrary.restaurants, zoom, (places, level) => {
      const city = cityOf(places);
      const rows = rowsFound(city, { filters: { maxPrice: 800 } });
      const bbox = [-180, -90, 180, 90];
      const pins = pinsInView(city, rows, { bbox, zoom: level });

      expect(pins.flatMap(pin => pin.rows).sort()).toEqual([...rows].sort());
      for (const pin of pins) {
        const prices = pin.rows.map(row => city.restaurantAt(row).priceYen);
        const { lat, lng, priceYen } = city.restaurantAt(pin.row);
        expect(pin).toMatchObject({ lat, lng, priceYen, count: prices.length });
        expect(priceYen).toBe(Math.min(...prices));
      }
    }),
  );
});

it('keeps the exact order of places centimetres apart, seen from anywhere', () => {
  const step = fc.integer({ min: -40, max: 40 });
  const near = fc.tuple(step, step).map(([north, east]) => ({
    lat: 35.68 + north / 1e7,
    lng: 139.76 + east / 1e7,
  }));
  const antipode = fc.constant({ lat: -35.68, lng: -40.24 });
  const origins = fc.oneof(near, arbitrary.origin, antipode);
  fc.assert(
    fc.property(
      fc.array(near, { minLength: 40 }),
      origins,
      (points, origin) => {
        const places = points.map(point => makeRestaurant(point));
        const query = { filters: DEFAULT_FILTERS, origin, now: 0 };
        expect(idsFound(cityOf(places), query)).toEqual(
          matchingIds(places, query),
        );
      },
    ),
  );
});
