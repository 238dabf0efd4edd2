import { expect, it } from 'vitest';
import { makeCity } from '../../../test/support/restaurants.ts';
import { cityCenter } from '../records/index.ts';
import {
  bearingDegrees,
  cityAt,
  cityBounds,
  haversineMeters,
  walkingMinutes,
} from './index.ts';

const point = (lat, lng) => ({ lat, lng });

it.each([
  [point(35, 139), point(35, 139), 0],
  [point(35, 139), point(36, 139), 111_195],
  [point(60, 0), point(60, 180), 6_671_696],
  [point(35.68, 139.76), point(-35.68, -40.24), 20_015_087],
])('measures from %o to %o', (from, to, meters) => {
  expect(haversineMeters(from, to)).toBeCloseTo(meters, 0);
});

it.each([
  [point(35.01, 139), 0],
  [point(35, 139.01), 90],
  [point(34.99, 139), 180],
  [point(35, 138.99), 270],
])('points towards %o', (to, degrees) => {
  expect(bearingDegrees(point(35, 139), to)).toBeCloseTo(degrees, 1);
});

it('rounds a walk up, to at least a minute', () => {
  expect([0, 240, 640, 641].map(walkingMinutes)).toEqual([1, 4, 10, 11]);
});

it('bounds a city 2.5 km round its centre and 1 km round each place', () => {
  const tokyo = makeCity('tokyo');
  const center = cityCenter(tokyo);
  const place = point(35.75, center.lng);
  const [west, south, , north] = cityBounds(tokyo, [place]);
  expect(haversineMeters(center, point(center.lat, west))).toBeCloseTo(
    2500,
    -1,
  );
  expect(haversineMeters(center, point(south, center.lng))).toBeCloseTo(
    2500,
    -1,
  );
  expect(haversineMeters(place, point(north, place.lng))).toBeCloseTo(1000, -1);
});

it('prefers the current city, then the nearest, among those that hold a position', () => {
  const bbox = [139.5, 35.4, 139.9, 35.8];
  const cities = [
    makeCity('tokyo', { bbox }),
    makeCity('kawasaki', { bbox }),
    makeCity('osaka'),
  ];
  const kamata = point(35.56, 139.716);
  expect(cityAt(kamata, cities, 'tokyo').id).toBe('tokyo');
  expect(cityAt(kamata, cities, 'osaka').id).toBe('kawasaki');
  expect(cityAt(point(48.86, 2.35), cities, 'tokyo')).toBeUndefined();
});
