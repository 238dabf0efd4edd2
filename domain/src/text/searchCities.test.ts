import { expect, it } from 'vitest';
import { CITY_FACTS } from '../records/index.ts';
import { searchCities } from './searchCities.ts';

const found = query => searchCities(CITY_FACTS, query).map(city => city.id);

it.each([
  [
    'fukuoka',
    ['ふくおか', 'フクオカ', 'ＦＵＫＵＯＫＡ', '福岡市', 'ふくおかし'],
  ],
  ['fukuoka', [' Fukuoka City ', 'fukuoka-shi', '福岡県福岡市']],
  ['kyoto', ['Kyōto', 'kyoto', 'kyouto', '京都', 'きょうと']],
  ['osaka', ['oosaka', 'Ōsaka', 'おさか']],
  ['kitakyushu', ['Kita-Kyushu', 'kita kyushu']],
  ['fukushima', ['hukusima']],
  ['tsu', ['tsu', '津']],
])('puts %s first for %o', (id, queries) => {
  expect(queries.map(query => found(query)[0])).toEqual(queries.map(() => id));
});

it('puts every city first for each of its names, and keeps it while they are typed', () => {
  for (const { id, nameEn, nameJa, nameKana } of CITY_FACTS) {
    for (const name of [nameEn, nameJa, nameKana]) {
      expect(found(name)[0], name).toBe(id);
      for (let length = 1; length < name.length; length++) {
        const typed = name.slice(0, length);
        expect(found(typed), typed).toContain(id);
      }
    }
  }
});

it('keeps ぎ and き apart', () => {
  expect(found('ぎふ')[0]).toBe('gifu');
  expect(found('きふ')).toEqual([]);
});

it("finds a prefecture's cities", () => {
  expect(found('hyogo')).toEqual(['kobe', 'himeji']);
  expect(found('兵庫県')).toEqual(['kobe', 'himeji']);
});

it('keeps every city in order for a blank query', () => {
  expect(searchCities(CITY_FACTS, '　')).toEqual(CITY_FACTS);
});

it.each(['Osaka, Japan', 'Osaka-fu', 'Osaka City, Japan', 'osaka station'])(
  'reads %s as Osaka',
  query => expect(searchCities(CITY_FACTS, query)[0].id).toBe('osaka'),
);
