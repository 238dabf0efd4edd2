import type { CityFacts } from '../records/index.ts';
import { foldText, markWordStarts, shortenVowels } from './fold.ts';
import { searchWords } from './searchWords.ts';

const TRAILING_WORDS = /( (city|shi|prefecture|ken|fu|station|japan)){1,3}$/;

const keyOf = (...names: string[]) =>
  ` ${markWordStarts(shortenVowels(foldText(names.join(' '))))} `;

/** Lower is better: the whole name, its start, a part of it, then its prefecture. */
function rankOf(city: CityFacts, words: string[][]): number {
  const { nameEn, nameJa, nameKana, prefectureEn, prefectureJa } = city;
  const names = keyOf(nameEn, nameJa, nameKana);
  const longNames = keyOf(
    `${nameEn}shi`,
    `${nameKana}し`,
    `${prefectureJa}${nameJa}市`,
    prefectureEn,
  );
  const tests = [
    (spelling: string) => names.includes(` ${spelling} `),
    (spelling: string) => names.includes(` ${spelling}`),
    (spelling: string) => names.includes(spelling),
    (spelling: string) => longNames.includes(` ${spelling}`),
    (spelling: string) => longNames.includes(spelling),
  ];
  const ranks = words.map(spellings =>
    tests.findIndex(test => spellings.some(test)),
  );
  return ranks.includes(-1) ? Infinity : Math.max(0, ...ranks);
}

/** The cities that match, best first. An empty query keeps them all, in order. */
export function searchCities<T extends CityFacts>(
  cities: readonly T[],
  query: string,
): T[] {
  const name = foldText(query).replace(TRAILING_WORDS, '');
  const words = searchWords(name);
  return cities
    .map((city, position) => ({ city, position, rank: rankOf(city, words) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.position - b.position)
    .map(({ city }) => city);
}
