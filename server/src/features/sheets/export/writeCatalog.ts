import type { Restaurant } from '@cheap-eats/domain';
import { writeCondition } from '../cells/condition.ts';
import { writeSchedule } from '../hours/writeSchedule.ts';
import { type ChainMenu, inheritedFields, type Listing } from '../menus.ts';
import { type Columns, type Line, writeTable } from './writeTable.ts';

const OFFER_COLUMNS: Columns = [
  ['nameEn', 28],
  ['category', 11],
  ['priceYen', 9],
  ['priceCheckedAt', 15],
  ['dishJa', 20],
  ['dishEn', 20],
  ['priceCondition', 20],
];

const PLACE_COLUMNS: Columns = [
  ['id', 20],
  ['cityId', 12],
  ['chain', 14],
  ['nameJa', 28],
  ['nameKana', 20],
  ...OFFER_COLUMNS,
  ['hours', 48],
  ['closedDays', 20],
  ['hoursNoteJa', 20],
  ['hoursNoteEn', 20],
  ['addressText', 36],
  ['lat', 11],
  ['lng', 11],
  ['updatedAt', 22],
  ['sample', 8],
];

const MENU_COLUMNS: Columns = [
  ['chain', 20],
  ['prefecture', 11],
  ...OFFER_COLUMNS,
];

/** Writes .xlsx or .csv. What a branch inherits is left empty, so that it goes on inheriting. */
export const writeCatalogFile = (path: string, listings: readonly Listing[]) =>
  writeTable(path, PLACE_COLUMNS, listings.map(placeLine));

export const writeMenuFile = (path: string, menus: readonly ChainMenu[]) =>
  writeTable(path, MENU_COLUMNS, menus.map(offerLine));

const offerLine = (offer: ChainMenu | Restaurant) => ({
  ...offer,
  priceCheckedAt: new Date(offer.priceCheckedAt),
  priceCondition: offer.priceCondition && writeCondition(offer.priceCondition),
});

function placeLine({ restaurant, inherits }: Listing): Line {
  const line: Line = {
    ...offerLine(restaurant),
    ...writeSchedule(restaurant),
    hoursNoteJa: restaurant.hoursNote?.ja,
    hoursNoteEn: restaurant.hoursNote?.en,
    sample: restaurant.sample && 'yes',
  };
  if (restaurant.chain) {
    line.dishJa ??= 'none';
    line.priceCondition ??= 'none';
  }
  for (const field of inheritedFields(inherits)) line[field] = undefined;
  return line;
}
