import { expect, test } from 'vitest';
import { readFiles, scratchFile } from '../../../../../test/support/sheets.ts';

const RECORD = {
  id: 'tok-0412',
  cityId: 'tokyo',
  nameJa: '牛丼屋',
  nameEn: 'Gyudon Shop',
  lat: 35.6895,
  lng: 139.7004,
  category: 'gyudon',
  priceYen: 480,
  priceSource: 'menu',
  priceCheckedAt: '2025-03-02',
  hours: [{ day: 1, open: '06:00', close: '23:00' }],
  mealTimes: ['breakfast', 'lunch', 'dinner'],
  addressText: 'Shinjuku',
  updatedAt: '2025-03-02T00:00:00Z',
};

const read = (json: unknown) =>
  readFiles([scratchFile('a.json', JSON.stringify(json))]);

test.each([[[RECORD]], [RECORD], [{ restaurants: [RECORD] }]])(
  'a record comes through unchanged (%#)',
  async json => {
    expect((await read(json)).restaurants).toStrictEqual([RECORD]);
  },
);

test('meal times and a missing update time are derived', async () => {
  const { restaurants } = await read({
    ...RECORD,
    mealTimes: ['lunch'],
    updatedAt: null,
  });
  expect(restaurants).toStrictEqual([RECORD]);
});

test.each([
  [{ priceYen: 1001 }, 'priceYen', 'over the limit'],
  [{ priceYen: 480.5 }, 'priceYen', 'not a price'],
  [{ priceYen: undefined }, 'priceYen', 'has no value'],
  [{ priceSource: 'estimate' }, 'priceSource', 'only from menus'],
  [{ lat: 139.7004, lng: 35.6895 }, 'lat', 'swapped'],
  [{ lng: 2.35 }, 'lng', 'outside Japan'],
  [{ cityId: 'atlantis' }, 'cityId', 'not one of the 78'],
  [{ cityId: 'osaka' }, 'cityId', 'km from the centre of Osaka'],
  [{ id: RECORD.id }, 'id', 'a.json, row 1'],
  [{ priceCheckedAt: '2027-01-06' }, 'priceCheckedAt', 'in the future'],
  [{ nameJa: ['牛丼屋'] }, 'nameJa', 'must be text'],
  [{ nameJa: '牛\ud800' }, 'nameJa', 'U+D800'],
  [{ hours: [{ day: 7, open: '06:00', close: '23:00' }] }, 'hours', '[0].day'],
  [
    { hours: [{ day: 1, open: '06:00', close: '23:00', lastOrder: '23:30' }] },
    'hours',
    'last order',
  ],
  [
    { closures: [{ kind: 'weekday', day: 2, onHoliday: 'open' }] },
    'hours',
    'must list day 2',
  ],
])('%j is refused by row and field', async (fault, column, cause) => {
  const { restaurants, problems } = await read([
    RECORD,
    { ...RECORD, id: 'other', ...fault },
  ]);
  expect(restaurants).toEqual([RECORD]);
  expect(problems).toMatchObject([
    { row: 2, column, cause: expect.stringContaining(cause) },
  ]);
});
