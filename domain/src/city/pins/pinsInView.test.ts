import { expect, it } from 'vitest';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { cityOf, rowsFound } from '../../../test/cities.ts';
import { boxAround, boxHolds } from '../../geo/index.ts';
import { pinGroup } from './pinGroup.ts';
import { pinsInView } from './pinsInView.ts';

const center = { lat: 35.68, lng: 139.76 };
const view = (zoom, around = center) => ({
  zoom,
  bbox: boxAround(around, 1500),
});
const pinsOf = (city, viewport, query) =>
  pinsInView(city, rowsFound(city, query), viewport);

const scatter = (i, step) => (((i * step) % 1) - 0.5) * 0.1;
const crowd = cityOf(
  Array.from({ length: 3000 }, (_, i) =>
    makeRestaurant({
      lat: center.lat + scatter(i, 0.754877),
      lng: center.lng + scatter(i, 0.56984),
      priceYen: 300 + (i % 8) * 100,
    }),
  ),
);

it('holds pins still through a pan, a pinch, a walk and a change of sort', () => {
  const inMiddle = pins =>
    pins
      .filter(pin => boxHolds(boxAround(center, 700), pin))
      .map(({ row, count }) => ({ row, count }));
  const moved = { lat: 35.6811, lng: 139.7617 };
  const before = inMiddle(pinsOf(crowd, view(14)));
  const query = { origin: moved, filters: { sort: 'cheapest' } };

  expect(before.length).toBeGreaterThan(8);
  expect(inMiddle(pinsOf(crowd, view(14.9, moved), query))).toEqual(before);
});

it('leaves out what is far from the view', () => {
  const margin = boxAround(center, 2000);
  expect(pinsOf(crowd, view(14)).filter(pin => !boxHolds(margin, pin))).toEqual(
    [],
  );
  expect(pinsOf(crowd, view(14, { lat: 34.7, lng: 135.5 }))).toEqual([]);
});

it.each([12, 14, 16])('lets no pill cover another at zoom %i', zoom => {
  const pointsPerLng = (512 * 2 ** zoom) / 360;
  const pointsPerLat = pointsPerLng / Math.cos((center.lat * Math.PI) / 180);
  const covers = (a, b) =>
    Math.abs(a.lng - b.lng) * pointsPerLng < 80 &&
    Math.abs(a.lat - b.lat) * pointsPerLat < 30;
  const pins = pinsOf(crowd, view(zoom));

  expect(pins.length).toBeGreaterThan(3);
  expect(pins.filter(a => pins.some(b => a !== b && covers(a, b)))).toEqual([]);
});

it.each([
  [0.00005, true],
  [0.0005, false],
])('with places %d° apart, shares a building: %s', (gap, sharesBuilding) => {
  const city = cityOf([
    makeRestaurant({
      ...center,
      id: 'a',
      lat: center.lat + gap,
      priceYen: 700,
    }),
    makeRestaurant({
      ...center,
      id: 'b',
      priceCondition: { meals: ['lunch'] },
    }),
  ]);
  const [pin] = pinsOf(city, view(14));

  expect(pin).toMatchObject({ priceYen: 480, count: 2, hasCondition: true });
  expect(pinGroup(city, pin)).toEqual({
    rows: [1, 0],
    bbox: [center.lng, center.lat, center.lng, center.lat + gap],
    sharesBuilding,
  });
});
