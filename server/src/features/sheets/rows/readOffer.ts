import type {
  Category,
  PlainDate,
  PriceCondition,
  Restaurant,
} from '@cheap-eats/domain';
import { parseCategory } from '../cells/category.ts';
import { tidyCondition } from '../cells/condition.ts';
import type { TypedPrice } from '../cells/price.ts';
import { STRUCTURES } from '../cells/structured.ts';
import { isRecord } from '../files/readJson.ts';
import type { Readers } from './readers.ts';
import type { Row } from './Row.ts';

/**
 * The cells that a menu line and a place have in common, by menu part.
 * A part that was left empty is undefined.
 */
export interface Offer {
  price?: TypedPrice;
  checkedAt?: PlainDate;
  condition?: { priceCondition?: PriceCondition };
  dish?: Pick<Restaurant, 'dishJa' | 'dishEn'>;
  category?: Category;
  nameEn?: string;
}

/** Says that a branch has no dish or condition, where an empty cell would inherit one. */
const NONE = /^(?:none|特?に?(?:なし|無し))$/i;

export function readOffer(row: Row, read: Readers): Offer {
  return {
    price: readPrice(row, read),
    checkedAt: row.optional('priceCheckedAt', read.date),
    condition: readCondition(row, read),
    dish: readDish(row, read),
    category: row.optional('category', parseCategory),
    nameEn: row.optional('nameEn', String),
  };
}

function readPrice(row: Row, read: Readers): TypedPrice | undefined {
  const tax = row.optional('tax', String);
  return (
    row.optional('priceYen', text =>
      read.price(tax ? `${text} (${tax})` : text),
    ) ?? row.optional('priceBeforeTax', text => read.price(`${text} (税別)`))
  );
}

function readCondition(row: Row, read: Readers): Offer['condition'] {
  const condition = isRecord(row.raw('priceCondition'))
    ? row.structure('priceCondition', STRUCTURES.priceCondition)
    : row.optional('priceCondition', text =>
        NONE.test(text) ? {} : read.condition(text),
      );
  return condition && { priceCondition: tidyCondition(condition) };
}

function readDish(row: Row, read: Readers): Offer['dish'] {
  const dishJa = row.optional('dishJa', read.dish);
  const dishEn = row.optional('dishEn', read.dish);
  if (dishJa && NONE.test(dishJa)) return { dishEn };
  return dishJa || dishEn ? { dishJa, dishEn } : undefined;
}
