import {
  CATEGORIES,
  cityCenter,
  findCityFacts,
  haversineMeters,
  isPriceOld,
} from '@cheap-eats/domain';
import { afterAll, expect, test } from 'vitest';
import { createTestCatalog } from '../../test/support/catalog.ts';
import { sampleCatalog, sampleCity } from './index.ts';

const sample = await sampleCatalog();
const catalog = await createTestCatalog();
afterAll(catalog.close);

const distinct = field => new Set(sample.map(place => place[field]));

test('more than 26,000 samples fill all 78 cities and every category', () => {
  expect(distinct('id').size).toBe(sample.length);
  expect(sample.length).toBeGreaterThan(26_000);
  expect(distinct('cityId').size).toBe(78);
  expect(sample.filter(place => place.cityId === 'tokyo')).toHaveLength(8000);
  expect(distinct('category')).toEqual(new Set(CATEGORIES));
  expect(distinct('sample')).toEqual(new Set([true]));
});

test('every place is within 9 km of its city centre', () => {
  const strays = sample.filter(
    place =>
      haversineMeters(place, cityCenter(findCityFacts(place.cityId))) > 9000,
  );
  expect(strays).toEqual([]);
});

test.each([
  ['unknown hours', place => place.hours.length === 0],
  ['a last order', place => place.hours[0]?.lastOrder],
  ['holiday hours', place => place.holidayHours],
  ['closures', place => place.closures],
  ['an hours note', place => place.hoursNote],
  ['a price condition', place => place.priceCondition],
  ['an old price', place => isPriceOld(place.priceCheckedAt, Date.now())],
  ['a chain', place => place.chain],
])('some places, not most, have %s', (_trait, hasTrait) => {
  const share = sample.filter(hasTrait).length / sample.length;
  expect(share).toBeGreaterThan(0.02);
  expect(share).toBeLessThan(0.5);
});

test('the seed decides the places', () => {
  const kyoto = seed => sampleCity({ cityId: 'kyoto', count: 50, seed });
  expect(kyoto(7)).toEqual(kyoto(7));
  expect(kyoto(7)).not.toEqual(kyoto(8));
});

test('the importer accepts samples and changes nothing in them', async () => {
  const places = sampleCity({ cityId: 'ishigaki', count: 400, seed: 5 });
  await catalog.write('sample.json', JSON.stringify(places));
  const { code, stdout, stderr } = await catalog.run([
    'check',
    'sample.json',
    '--json',
  ]);
  expect(code, stderr).toBe(0);
  expect(JSON.parse(stdout)).toEqual(places);
});
