import { foldSpoken, foldWritten } from '../text/fold.ts';
import { FOOD_WORDS } from '../text/foodWords.ts';
import { searchWords } from '../text/searchWords.ts';
import { markTexts, toTextList } from '../text/textList.ts';
import type { CityTables } from './columns/parse.ts';
import { rememberLast } from './rememberLast.ts';

/** Folded on the first search, so that opening a city does not pay for it. */
const searchedTexts = rememberLast(({ places }: CityTables) => {
  const { category, chain, dishJa, dishEn } = places;
  const foods = category.values.map(value => FOOD_WORDS[value]);
  return {
    own: [
      toTextList(places.nameJa, foldWritten),
      toTextList(places.addressText, foldWritten),
      toTextList(places.nameKana, foldSpoken),
      toTextList(places.nameEn, foldSpoken),
    ],
    shared: [
      { texts: toTextList(chain.values, foldWritten), codes: chain.codes },
      { texts: toTextList(dishJa.values, foldWritten), codes: dishJa.codes },
      { texts: toTextList(dishEn.values, foldSpoken), codes: dishEn.codes },
      { texts: toTextList(foods, foldSpoken), codes: category.codes },
    ],
  };
});

/** For each row, 1 if any of its texts holds any of the spellings. */
function markRows(city: CityTables, spellings: string[]): Uint8Array {
  const { own, shared } = searchedTexts(city);
  const rowMarks = new Uint8Array(city.size);
  for (const texts of own) {
    markTexts(texts, spellings, rowMarks);
  }
  for (const { texts, codes } of shared) {
    const valueMarks = new Uint8Array(texts.ends.length);
    markTexts(texts, spellings, valueMarks);
    if (!valueMarks.includes(1)) {
      continue;
    }
    for (let row = 0, size = codes.length; row < size; row++) {
      if (valueMarks[codes[row]!]) {
        rowMarks[row] = 1;
      }
    }
  }
  return rowMarks;
}

function keepMarked(rows: Uint32Array, marks: Uint8Array): Uint32Array {
  const kept = new Uint32Array(rows.length);
  let count = 0;
  for (let i = 0, size = rows.length; i < size; i++) {
    const row = rows[i]!;
    if (marks[row]) {
      kept[count++] = row;
    }
  }
  return kept.subarray(0, count);
}

/** The rows that hold every word of the query somewhere, in the order given. */
export const searchRows = (
  city: CityTables,
  rows: Uint32Array,
  query: string,
) =>
  searchWords(query).reduce(
    (kept, spellings) =>
      kept.length > 0 ? keepMarked(kept, markRows(city, spellings)) : kept,
    rows,
  );
