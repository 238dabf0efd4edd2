import type {
  Category,
  PlainDate,
  PriceCondition,
  Restaurant,
} from '@cheap-eats/domain';
import { parseCategory } from '../cells/category.ts';
import { parseCondition, tidyCondition } from '../cells/condition.ts';
import { parsePastDate } from '../cells/date.ts';
import { parsePrice, type TypedPrice } from '../cells/price.ts';
import { STRUCTURES } from '../cells/structured.ts';
import { isRecord } from '../files/readJson.ts';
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

export function readOffer(row: Row, today: PlainDate): Offer {
  return {
    price: readPrice(row),
    checkedAt: row.optional('priceCheckedAt', text =>
      parsePastDate(text, today),
    ),
    condition: readCondition(row),
    dish: readDish(row),
    category: row.optional('category', parseCategory),
    nameEn: row.optional('nameEn', String),
  };
}

function readPrice(row: Row): TypedPrice | undefined {
  const tax = row.optional('tax', String);
  return (
    row.optional('priceYen', text =>
      parsePrice(tax ? `${text} (${tax})` : text),
    ) ?? row.optional('priceBeforeTax', text => parsePrice(`${text} (税別)`))
  );
}

function readCondition(row: Row): Offer['condition'] {
  const condition = isRecord(row.raw('priceCondition'))
    ? row.structure('priceCondition', STRUCTURES.priceCondition)
    : row.optional('priceCondition', text =>
        NONE.test(text) ? {} : parseCondition(text),
      );
  return condition && { priceCondition: tidyCondition(condition) };
}

function readDish(row: Row): Offer['dish'] {
  const dishJa = row.optional('dishJa', String);
  const dishEn = row.optional('dishEn', String);
  if (dishJa && NONE.test(dishJa)) return { dishEn };
  return dishJa || dishEn ? { dishJa, dishEn } : undefined;
}
