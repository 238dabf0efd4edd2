import { foldSpoken, foldWritten } from '../text/fold.ts';
import { FOOD_WORDS } from '../text/foodWords.ts';
import { searchWords } from '../text/searchWords.ts';
import { markTexts, toTextList } from '../text/textList.ts';
import type { Integers } from './columns/cells.ts';
import type { CityTables } from './columns/parse.ts';
import { rememberLast } from './rememberLast.ts';

/** Folded on the first search, so that opening a city does not pay for it. */
const searchedTexts = rememberLast(({ places, offers }: CityTables) => {
  const { category, chain, dishJa, dishEn } = offers;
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

/** Marks each row whose code is marked. */
function passMarksOn(from: Uint8Array, codes: Integers, to: Uint8Array) {
  if (!from.includes(1)) {
    return;
  }
  for (let row = 0, size = codes.length; row < size; row++) {
    if (from[codes[row]!]) {
      to[row] = 1;
    }
  }
}

function markOffers(city: CityTables, spellings: string[]): Uint8Array {
  const offerMarks = new Uint8Array(city.offers.category.codes.length);
  for (const { texts, codes } of searchedTexts(city).shared) {
    const valueMarks = new Uint8Array(texts.ends.length);
    markTexts(texts, spellings, valueMarks);
    passMarksOn(valueMarks, codes, offerMarks);
  }
  return offerMarks;
}

/** For each row, 1 if any of its texts holds any of the spellings. */
function markRows(city: CityTables, spellings: string[]): Uint8Array {
  const rowMarks = new Uint8Array(city.size);
  for (const texts of searchedTexts(city).own) {
    markTexts(texts, spellings, rowMarks);
  }
  passMarksOn(markOffers(city, spellings), city.places.offer, rowMarks);
  return rowMarks;
}

/** Remembered, because a search outlasts many steps, minutes and filters. */
const marksByWord = rememberLast((city: CityTables, query: string) =>
  searchWords(query).map(spellings => markRows(city, spellings)),
);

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
) => marksByWord(city, query).reduce(keepMarked, rows);
