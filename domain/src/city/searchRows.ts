import { FOOD_WORDS } from '../text/foodWords.ts';
import { searchWords } from '../text/searchWords.ts';
import { spokenList, textsHolding, writtenList } from '../text/textList.ts';
import type { CityColumns } from './columns/schema.ts';
import { rememberLast } from './rememberLast.ts';

/** Folded on the first search, so that opening a city does not pay for it. */
const searchedColumns = rememberLast(({ places }: CityColumns) => {
  const { category, chain, dishJa, dishEn } = places;
  const foods = category.values.map(value => FOOD_WORDS[value]);
  return [
    { texts: writtenList(places.nameJa) },
    { texts: writtenList(places.addressText) },
    { texts: spokenList(places.nameKana) },
    { texts: spokenList(places.nameEn) },
    { texts: writtenList(chain.values), codes: chain.codes },
    { texts: writtenList(dishJa.values), codes: dishJa.codes },
    { texts: spokenList(dishEn.values), codes: dishEn.codes },
    {
      texts: spokenList(foods),
      codes: category.codes,
    },
  ];
});

/** The rows that hold every word of the query somewhere, in the order given. */
export function searchRows(
  city: CityColumns,
  rows: Uint32Array,
  query: string,
) {
  return searchWords(query).reduce((kept, spellings) => {
    const found = searchedColumns(city).map(({ texts, codes }) => ({
      holds: textsHolding(texts, spellings),
      codes,
    }));
    return kept.filter(row =>
      found.some(({ holds, codes }) => holds[codes?.[row] ?? row]),
    );
  }, rows);
}
