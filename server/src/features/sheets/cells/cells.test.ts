import { describe, expect, test } from 'vitest';
import { parseCategory } from './category.ts';
import { findCity, inferCity } from './city.ts';
import { parseCondition, tidyCondition } from './condition.ts';
import { parsePastDate, parsePastTimestamp } from './date.ts';
import { deriveId } from './names.ts';
import { parsePosition } from './position.ts';
import { parsePrice, priceWithTax } from './price.ts';

const TODAY = '2027-01-05';

describe('prices', () => {
  // prettier-ignore
  test.each([
    ['７５０円（税込）', 750], ['\\430', 430], ['￥1,000-', 1000], ['¥780.-', 780], ['780 yen', 780], ['780.0', 780],
    ['600円（税別）', 660], ['税抜 455円', 500], ['500円+税', 550], ['500 + tax', 550], ['599円(税別・持ち帰り)', 646],
    ['500円（税別8%）', 540], ['600円（税込660円）', 660], ['660円（税込10%）', 660], ['430円（並）', 430],
  ])('%s is ¥%i', (cell, yen) => {
    expect(priceWithTax(parsePrice(cell), 'ramen')).toBe(yen);
  });

  test('a convenience store adds 8%, rounding down', () => {
    expect(priceWithTax(parsePrice('398円（税別）'), 'conbini')).toBe(429);
  });

  // prettier-ignore
  test.each([
    ['500～800円', 'range'], ['500-800', 'range'], ['500円〜', 'range'], ['1000円以下', 'range'],
    ['約700円', 'approximate'], ['700円くらい', 'approximate'], ['about 700', 'approximate'],
    ['500円/700円', 'two prices'], ['並430円 大盛630円', 'two prices'], ['500 700', 'two prices'],
    ['500円/550円（税込）', 'two prices'], ['500円・550円（税込）', 'two prices'], ['600円（税込700円）', 'two prices'],
    ['時価', 'not a price'], ['0', 'not a price'], ['-500', 'not a price'], ['7.5', 'not a price'],
    ['1.000', 'not a price'], ['$7', 'not a price'], ['1千円', 'not a price'],
  ])('%s is refused: %s', (cell, cause) => {
    expect(() => parsePrice(cell)).toThrow(cause);
  });
});

describe('dates', () => {
  // prettier-ignore
  test.each([
    '2026-12-03', '2026/12/3', '２０２６．１２．３', '2026年12月3日（木）', '20261203', 'R8.12.3', '令和8年12月3日',
    '3 Dec 2026', 'December 3, 2026', '46359', '2026/12/3 9:30', '2026-12-02T15:00:00Z', '2026/12/3現在',
  ])('%s', cell => {
    expect(parsePastDate(cell, TODAY)).toBe('2026-12-03');
  });

  test('an era starts with 元年', () => {
    expect(parsePastDate('令和元年5月1日', TODAY)).toBe('2019-05-01');
  });

  test.each([
    ['03/12/2026', 'clear year, month and day'],
    ['12月3日', 'clear year, month and day'],
    ['2026-02-30', 'not a real date'],
    ['2027-01-06', 'in the future'],
  ])('%s is refused', (cell, cause) => {
    expect(() => parsePastDate(cell, TODAY)).toThrow(cause);
  });

  test.each([
    '2026-12-03 00:00:00Z',
    '2026-12-03T09:00+09:00',
    '2026-12-02T19:00:00-0500',
  ])('%s is one instant', cell => {
    expect(parsePastTimestamp(cell, TODAY)).toBe('2026-12-03T00:00:00Z');
  });

  test('a time with no zone is Japan time', () => {
    expect(parsePastTimestamp('2026/12/3 9:30', TODAY)).toBe(
      '2026-12-03T00:30:00.000Z',
    );
  });
});

describe('cities', () => {
  const KAMATA = { lat: 35.562, lng: 139.716 };

  test.each([
    'FUKUOKA',
    'ｆｕｋｕｏｋａ',
    '福岡',
    '福岡市',
    'ふくおか',
    'Fukuoka City',
    '福岡県福岡市博多区',
  ])('%s', name => {
    expect(findCity(name)?.id).toBe('fukuoka');
  });

  test.each([
    ['〒144-0052 東京都大田区蒲田5丁目', 'tokyo'],
    ['東京都港区芝1丁目', 'tokyo'],
    ['東京都八王子市旭町', 'hachioji'],
    ['滋賀県大津市', 'otsu'],
    ['5-1 Kamata, Ota City, Tokyo 144-0052', 'tokyo'],
  ])('%s is in %s', (address, id) => {
    expect(inferCity(address, KAMATA).id).toBe(id);
  });

  test.each(['東大阪市', '草津市', '中央区', '福岡県'])(
    '%s is no covered city',
    name => {
      expect(findCity(name)).toBeUndefined();
    },
  );

  test('with no address, the one centre within 15 km decides', () => {
    expect(inferCity('', { lat: 33.59, lng: 130.42 }).id).toBe('fukuoka');
    expect(() => inferCity('', { lat: 34.65, lng: 135.5 })).toThrow(
      'Osaka and Sakai',
    );
    expect(() => inferCity('', { lat: 44.02, lng: 144.27 })).toThrow(
      'no covered city',
    );
  });
});

test.each([
  ['ラーメン屋', 'ramen'],
  ['ｶﾚｰ', 'curry'],
  ['そば・うどん', 'udon_soba'],
  ['Set meal', 'teishoku'],
  ['喫茶店', 'cafe'],
  ['カレーうどん', 'udon_soba'],
  ['海鮮居酒屋', 'izakaya'],
  ['ラーメン、餃子', 'ramen'],
  ['焼きそば', 'other'],
])('the category %s is %s', (cell, category) => {
  expect(parseCategory(cell)).toBe(category);
});

test.each(['ラーメン・カレー', 'pizza'])('the category %s is refused', cell => {
  expect(() => parseCategory(cell)).toThrow('not a category');
});

test.each(['(33.59, 130.4)', '北緯33.59 東経130.4', `33°35'24"N 130°24'00"E`])(
  'the position %s',
  cell => {
    expect(parsePosition(cell)).toEqual({
      lat: expect.closeTo(33.59, 6),
      lng: expect.closeTo(130.4, 6),
    });
  },
);

test('a derived id never changes', () => {
  expect(
    deriveId('fukuoka', '麺処　なぎ', { lat: 33.59311, lng: 130.405 }),
  ).toBe('fukuoka-3d2af936462d');
});

describe('price conditions', () => {
  const weekdayLunch = {
    meals: ['lunch'],
    days: [1, 2, 3, 4, 5],
    exceptHolidays: true,
  };
  const late = { lateSurcharge: { from: '22:00', to: '05:00', percent: 7 } };

  test.each([
    ['平日ランチのみ', weekdayLunch],
    ['weekday lunch only', weekdayLunch],
    ['ランチ限定（土日祝を除く）', weekdayLunch],
    ['+7% after 22:00', late],
    ['22時以降は深夜料金7%を加算', late],
    ['深夜料金７％（22時～翌5時）', late],
    ['平日ランチのみ、22時以降+7%', { ...weekdayLunch, ...late }],
  ])('%s', (cell, condition) => {
    expect(tidyCondition(parseCondition(cell))).toEqual(condition);
  });

  test.each([
    '学生のみ',
    '+7%',
    '11:00～14:00のみ',
    '平日ランチ、土日ディナー',
    '土日祝のみ',
  ])('%s is refused', cell => {
    expect(() => parseCondition(cell)).toThrow(
      /not understood|not a condition/,
    );
  });
});
