import { parsePrefectures } from '../cells/prefecture.ts';
import { priceWithTax } from '../cells/price.ts';
import type { ChainMenu } from '../menus.ts';
import { refuse } from '../problems.ts';
import { withoutGaps } from '../withoutGaps.ts';
import { readOffer } from './readOffer.ts';
import type { Readers } from './readers.ts';
import type { Row } from './Row.ts';

/** A line for each prefecture that the row names. */
export function readMenuLines(row: Row, read: Readers): ChainMenu[] {
  if (row.lines('cityId')) {
    refuse('a menu differs by prefecture, not by city', 'cityId');
  }

  const chain = row.required('chain', read.chain);
  const { price, checkedAt, condition, dish, category, nameEn } = readOffer(
    row,
    read,
  );
  const line = withoutGaps({
    priceYen: priceWithTax(
      price ?? refuse('has no value', 'priceYen'),
      category,
    ),
    priceCheckedAt: checkedAt ?? refuse('has no value', 'priceCheckedAt'),
    category,
    nameEn,
    ...condition,
    ...dish,
  });
  const prefectures = row.optional('prefecture', parsePrefectures) ?? [null];
  return prefectures.map(prefecture => ({ chain, prefecture, ...line }));
}
