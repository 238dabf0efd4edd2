import { expect, it } from 'vitest';
import { makeRestaurant } from '../../../test/support/restaurants.ts';
import { cityOf, idsFound } from '../../test/cities.ts';

const city = cityOf(
  Object.entries({
    reading: { nameJa: '数寄屋', nameKana: 'スキヤ', nameEn: 'Tea Room' },
    english: { nameJa: '鋤屋', nameEn: 'Sukiya', priceYen: 900 },
    hyphen: { nameJa: '好屋', nameEn: 'Suki-ya Nishi-Shimbashi' },
    gyudon: {
      nameJa: '𠮷兵衛',
      nameEn: 'Kichibei Gyudon',
      chain: 'どん吉',
      category: 'gyudon',
      dishJa: 'ぎゅうどん 並盛',
      dishEn: 'Regular beef bowl',
    },
    udon: {
      nameJa: '京都製麺',
      nameKana: 'きょうとせいめん',
      nameEn: 'Wheat House',
      category: 'udon_soba',
      addressText: '中央区天神２－１１\nB1F',
    },
    named: { nameJa: 'まるとうどん', nameEn: 'Maruto', category: 'other' },
    ramen: {
      nameJa: '一番EXPRESS',
      nameEn: 'Ichiban Ōtsuka',
      category: 'ramen',
    },
  }).map(([id, fields]) => makeRestaurant({ id, ...fields })),
);

it.each([
  [
    ['すきや', 'ｽｷﾔ', 'sukiya', 'ＳＵＫＩＹＡ', 'sukiy', 'すきｙ'],
    ['english', 'hyphen', 'reading'],
  ],
  [['吉兵衛', '𠮷兵衛', 'どん𠮷'], ['gyudon']],
  [['牛丼', 'gyudon', 'gyuudon', 'ギュウドン', '並盛', 'beef reg'], ['gyudon']],
  [
    ['うどん', 'udon', 'ウドン'],
    ['named', 'udon'],
  ],
  [['kyoto', 'kyouto', 'Kyōto', '蕎麦', 'soba', 'house'], ['udon']],
  [['天神2-11', 'b1f', 'うどん　天神', '天神うどん'], ['udon']],
  [
    [
      'ラーメン',
      'らーめん',
      'ラーメン屋',
      'らぁめん',
      'ramen',
      'おおつか',
      'express',
      '番exp',
    ],
    ['ramen'],
  ],
  [['しんばし', 'shinbashi', 'shimbashi', 'nishishinbashi'], ['hyphen']],
  [
    ['set meal', '定食'],
    ['english', 'hyphen', 'reading'],
  ],
  [['pizza', 'ramen 天神', 'null', 'undefined', '🍣', 'っ'], []],
])('%o finds %o', (queries, ids) => {
  for (const text of queries) {
    expect(idsFound(city, { text }), text).toEqual(ids);
  }
});

it.each(['', '　', '.*', '\\'])('takes "%s" as no search', text => {
  expect(idsFound(city, { text })).toHaveLength(city.size);
});

it.each(['a', 'あ'])('survives a pasted page of %s', letter => {
  expect(idsFound(city, { text: letter.repeat(50_000) })).toEqual([]);
});

it('combines with the filters', () => {
  const query = { text: 'sukiya', filters: { maxPrice: 500 } };
  expect(idsFound(city, query)).toEqual(['hyphen', 'reading']);
});
