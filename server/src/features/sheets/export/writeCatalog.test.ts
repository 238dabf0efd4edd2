import { readFileSync } from 'node:fs';
import {
  addDays,
  CATEGORIES,
  CITY_FACTS,
  deriveMealTimes,
  MEAL_TIMES,
  toClockTime,
  WEEKDAYS,
} from '@cheap-eats/domain';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { makeRestaurant } from '../../../../../test/support/restaurants.ts';
import {
  exampleFile,
  readFiles,
  scratchFile,
} from '../../../../../test/support/sheets.ts';
import { writeCatalogFile, writeMenuFile } from './writeCatalog.ts';

const maybe = <T>(value: fc.Arbitrary<T>) =>
  fc.option(value, { nil: undefined, freq: 2 });
const minute = fc.oneof(
  fc.nat(1439),
  fc.nat(23).map(hour => hour * 60),
);
const date = fc.nat(2500).map(days => addDays('2020-01-01', days));
const monthDay = date.map(day => day.slice(5));
const weekday = fc.constantFrom(...WEEKDAYS);
const shift = fc.constantFrom('open', 'nextDay', 'nextWorkday');

// prettier-ignore
const text = fc.oneof(
  fc.constantFrom('0012', '=1+1', "'=A1", '="a"', '+81', '-a', '@a', '1-2-3', '1E5', 'TRUE', 'a,"b";c', '𠮷野　家🍜', '神', '_x0041_', '<a>&amp;'),
  fc.string().map(typed => `${typed}a`.trim()),
);

const spans = fc
  .tuple(fc.uniqueArray(minute, { maxLength: 3 }), minute, maybe(minute))
  .map(([opens, length, ordering]) =>
    opens
      .sort((a, b) => a - b)
      .map((open, index) => {
        const after = (minutes: number, limit: number) =>
          open + 1 + ((minutes + 59) % (limit - open));
        const close = after(length, opens[index + 1] ?? open + 1440);
        const lastOrder = ordering
          ? toClockTime(after(ordering, close))
          : undefined;
        return {
          open: toClockTime(open),
          close: toClockTime(close),
          lastOrder,
        };
      }),
  );

const hours = fc
  .tuple(
    fc.array(spans, { maxLength: 3 }),
    fc.array(fc.nat(2), { minLength: 7, maxLength: 7 }),
  )
  .map(([kinds, picks]) =>
    WEEKDAYS.flatMap(day =>
      (kinds[picks[day]] ?? []).map(span => ({ day, ...span })),
    ),
  );

const closure = fc.oneof(
  fc.record({ kind: fc.constant('dates'), from: monthDay, to: monthDay }),
  fc.record({
    kind: fc.constant('nthWeekday'),
    day: weekday,
    nth: fc.constantFrom(1, 2, 3, 4, 5, -1),
    onHoliday: maybe(shift),
  }),
  fc.record({ kind: fc.constant('weekday'), day: weekday, onHoliday: shift }),
);

const priceCondition = fc
  .record({
    meals: maybe(fc.subarray([...MEAL_TIMES], { minLength: 1 })),
    days: maybe(fc.subarray([...WEEKDAYS], { minLength: 1, maxLength: 6 })),
    exceptHolidays: maybe(fc.constant(true)),
    lateSurcharge: maybe(
      fc.record({
        from: minute.map(toClockTime),
        to: minute.map(toClockTime),
        percent: fc.constantFrom(7, 7.5, 10, 100),
      }),
    ),
  })
  .filter(condition => Object.values(condition).some(Boolean));

const restaurant = fc
  .record({
    city: fc.constantFrom(...CITY_FACTS),
    offset: fc.double({ min: -0.1, max: 0.1, noNaN: true }),
    id: text.map(id => id.normalize('NFKC')),
    nameJa: text,
    nameEn: text,
    nameKana: maybe(fc.constantFrom('すきや', 'ナギ')),
    chain: maybe(text.map(chain => chain.normalize('NFKC'))),
    dishJa: maybe(text),
    dishEn: maybe(text),
    addressText: fc.oneof(text, fc.constant('')),
    category: fc.constantFrom(...CATEGORIES),
    priceYen: fc.integer({ min: 1, max: 1000 }),
    priceSource: fc.constant('menu'),
    priceCheckedAt: date,
    priceCondition: maybe(priceCondition),
    updatedAt: fc
      .tuple(date, fc.constantFrom('T00:00:00Z', 'T15:04:05.678Z'))
      .map(parts => parts.join('')),
    sample: maybe(fc.constant(true)),
    hours,
    holidayHours: maybe(spans),
    holidayEveHours: maybe(spans),
    closures: maybe(fc.array(closure, { minLength: 1, maxLength: 3 })),
    hoursNote: maybe(fc.record({ en: text, ja: text })),
  })
  .filter(
    place =>
      place.hours.length > 0 ||
      !(place.holidayHours?.length || place.holidayEveHours?.length),
  )
  .filter(
    place =>
      !place.closures?.some(
        each =>
          each.kind === 'weekday' &&
          place.hours.every(({ day }) => day !== each.day),
      ),
  )
  .map(({ city, offset, ...place }) => ({
    ...JSON.parse(JSON.stringify(place)),
    cityId: city.id,
    lat: city.centerLat + offset,
    lng: city.centerLng - offset,
    mealTimes: deriveMealTimes(place.hours),
  }));

describe.each(['csv', 'xlsx'])('%s', ending => {
  test('every field imports back unchanged', async () => {
    const file = scratchFile(`places.${ending}`);
    const catalog = fc.uniqueArray(restaurant, {
      minLength: 1,
      selector: place => place.id,
    });
    await fc.assert(
      fc.asyncProperty(catalog, async places => {
        await writeCatalogFile(
          file,
          places.map(place => ({ restaurant: place, inherits: [] })),
        );
        const { problems, restaurants, listings } = await readFiles([file]);
        expect(problems).toEqual([]);
        expect(restaurants).toStrictEqual(places);
        expect(listings.flatMap(listing => listing.inherits)).toEqual([]);
      }),
      { numRuns: 50 },
    );
  });

  test('branches go on inheriting from their menus', async () => {
    const before = await readFiles(
      ['chain-branches.csv', 'chain-menu.csv'].map(exampleFile),
    );
    const [places, menus] = ['places', 'menus'].map(name =>
      scratchFile(`${name}.${ending}`),
    );
    await writeCatalogFile(places, before.listings);
    await writeMenuFile(menus, before.menus);

    const after = await readFiles([places, menus]);
    expect(after.menus).toStrictEqual(before.menus);
    expect(after.listings).toStrictEqual(
      before.listings.map(listing => ({ ...listing, file: places })),
    );
  });
});

test('a CSV marks its encoding, and the text that Excel would run or round', async () => {
  const file = scratchFile('places.csv');
  const place = makeRestaurant({
    id: '0012',
    nameEn: '=HYPERLINK("x")',
    addressText: '1-2-3',
    priceYen: 480,
  });
  await writeCatalogFile(file, [{ restaurant: place, inherits: [] }]);
  expect(readFileSync(file, 'utf8')).toMatch(/^\ufeffid,/);
  expect(parse(readFileSync(file), { bom: true, columns: true })).toMatchObject(
    [
      {
        id: "'0012",
        nameEn: '\'=HYPERLINK("x")',
        addressText: "'1-2-3",
        priceYen: '480',
      },
    ],
  );
});

test('a path that cannot be written is refused in words', async () => {
  await expect(writeCatalogFile(scratchFile('a.pdf'), [])).rejects.toThrow(
    '.xlsx or .csv',
  );
  for (const name of ['b.csv', 'b.xlsx']) {
    await expect(
      writeCatalogFile(`${scratchFile('a')}/${name}`, []),
    ).rejects.toThrow('Cannot write');
  }
});
