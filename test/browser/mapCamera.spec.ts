import { cityCenter, findCityFacts } from '@cheap-eats/domain';
import { inMatsue } from './places/map.ts';
import {
  applyFilters,
  button,
  chooseCity,
  openTab,
  placeRow,
  radio,
  shown,
} from './support/browse.ts';
import { expect, STANDPOINTS, test } from './support/index.ts';
import { mapOf } from './support/map.ts';

const centerOf = (cityId: string) => cityCenter(findCityFacts(cityId)!);
const inOsaka = { lat: 34.6937, lng: 135.5023 };

test('check 2: from Europe, picking Osaka centres the map on the first tap', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position: STANDPOINTS.Paris });
  const map = mapOf(page);
  await map.expectCenter(centerOf('tokyo'));

  await chooseCity(page, 'Osaka');

  await map.expectCenter(centerOf('osaka'));
  await map.pin();
  await map.expectStreets();
  await openTab(page, 'List');
  await expect(radio(page, 'Nearest')).toBeVisible();
  await expect(button(page, 'Osaka, change city')).toContainText('Osaka');
});

test('a city picked on the List moves the map, and so does picking it again', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const map = mapOf(page);
  await openTab(page, 'List');
  await chooseCity(page, 'Osaka');
  await openTab(page, 'Map');
  await map.expectCenter(centerOf('osaka'));

  await map.panTo(inOsaka);
  await openTab(page, 'List');
  await openTab(page, 'Map');
  await map.expectCenter(inOsaka);

  await chooseCity(page, 'Osaka');
  await map.expectCenter(centerOf('osaka'));
});

test('a launch in a covered city opens on the user, then holds still as they walk', async ({
  openPhone,
}) => {
  const { page, moveTo } = await openPhone({ position: inMatsue(300, 0) });
  const map = mapOf(page);
  await map.expectCenter(inMatsue(300, 0));
  await expect.poll(() => map.count('user-dot')).toBe(1);

  await moveTo(inMatsue(1800, 0));

  await expect.poll(() => map.count('user-dot')).toBe(0);
  await map.expectCenter(inMatsue(300, 0));
});

test('a later launch in another city offers that city', async ({
  openPhone,
}) => {
  const { page, moveTo, restart } = await openPhone();
  const map = mapOf(page);
  await chooseCity(page, 'Matsue');
  await moveTo(inOsaka);
  await restart();
  await button(page, 'Switch to Osaka').waitFor();
  await map.expectCenter(centerOf('matsue'));

  await button(page, 'Switch to Osaka').tap();

  await map.expectCenter(inOsaka);
});

test('a chosen city stands when a position arrives, until "locate me"', async ({
  openPhone,
}) => {
  const { page, moveTo } = await openPhone({ position: STANDPOINTS.Paris });
  const map = mapOf(page);
  await chooseCity(page, 'Matsue');
  await map.tapPin('map-udon');

  await moveTo(inOsaka);
  await expect(map.card).toContainText(/ 23\d\.\d\d\skm/);
  await expect(button(page, 'Matsue, change city')).toBeVisible();

  await button(page, 'Locate me').tap();
  await map.expectCenter(inOsaka);
  await expect(button(page, 'Osaka, change city')).toBeVisible();
});

test('"locate me" outside every city says so, and the map stays', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position: STANDPOINTS['Mount Fuji'] });

  await button(page, 'Locate me').tap();

  await expect(shown(page, /outside the cities/).first()).toBeVisible();
  await mapOf(page).expectCenter(centerOf('tokyo'));
});

test('"locate me" with location denied offers the system settings', async ({
  openPhone,
}) => {
  const { page, systemDialogs } = await openPhone();

  await button(page, 'Locate me').tap();
  await button(page, 'Open settings').tap();

  await expect.poll(() => systemDialogs).toHaveLength(1);
});

test('panning into the next city offers it, and switching keeps the view', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const map = mapOf(page);
  const inYokohama = { lat: 35.455, lng: 139.63 };
  await map.pin();
  await map.panTo(inYokohama, 13);

  await button(page, 'Switch to Yokohama').tap();

  await expect(button(page, 'Yokohama, change city')).toBeVisible();
  await map.pin();
  await map.expectCenter(inYokohama);
});

test('"Show on map" points to a place that is filtered out and in another city', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position: inMatsue(0, 0) });
  const map = mapOf(page);
  await button(page, 'Got it').tap();
  await map.tapPin('map-curry');
  await button(page, 'Save Moat Curry').tap();
  await applyFilters(page, () => button(page, '¥500').tap());
  await chooseCity(page, 'Kyoto');
  await openTab(page, 'Saved');
  await placeRow(page, 'Moat Curry').tap();

  await button(page, 'Show on map').tap();

  await expect(map.card).toContainText('160 m south-west of you');
  await expect(button(page, 'Matsue, change city')).toBeVisible();
  await map.pin(pin => pin.isSelected && pin.label === '¥900');
  expect(await map.count('guide')).toBeGreaterThan(0);
  expect(await map.count('user-dot')).toBe(1);

  await button(page, 'Close preview').tap();
  await expect.poll(() => map.count('guide')).toBe(0);
  expect(await map.labels()).not.toContain('¥900');
});
