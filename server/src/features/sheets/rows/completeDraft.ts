import { MAX_PRICE_YEN, type Restaurant } from '@cheap-eats/domain';
import { romanize } from '../cells/names.ts';
import { priceWithTax } from '../cells/price.ts';
import {
  applyMenus,
  type ChainMenu,
  type Listing,
  MENU_PARTS,
  menuFor,
  updatedOn,
} from '../menus.ts';
import { quote, refuse } from '../problems.ts';
import { withoutGaps } from '../withoutGaps.ts';
import type { Field } from './fields.ts';
import type { Draft } from './readDraft.ts';

/** Whether a branch needs something that neither its row nor `menu` gives. */
export function hasGaps(draft: Draft, menus: readonly ChainMenu[]): boolean {
  const { offer } = draft;
  const menu = menuFor(draft, menus);
  const needs = [
    menu ?? (offer.price && offer.checkedAt),
    offer.category ?? menu?.category,
    offer.nameEn ?? menu,
  ];
  return needs.includes(undefined);
}

export function completeDraft(
  draft: Draft,
  menus: readonly ChainMenu[],
): Listing {
  const { chain, nameJa, nameKana, offer } = draft;
  const menu = menuFor(draft, menus);
  const lacking = (field: Field) =>
    refuse(
      chain
        ? `has no value, and no menu of ${quote(chain)} gives one here`
        : 'has no value',
      field,
    );

  const category = offer.category ?? menu?.category ?? lacking('category');
  const ownPrice = offer.price && priceWithTax(offer.price, category);
  if (ownPrice && ownPrice > MAX_PRICE_YEN) {
    refuse(
      `${yen(ownPrice)} with tax is over the limit of ${yen(MAX_PRICE_YEN)}`,
      'priceYen',
    );
  }
  const priceYen = ownPrice ?? menu?.priceYen ?? lacking('priceYen');
  const priceCheckedAt =
    offer.checkedAt ?? menu?.priceCheckedAt ?? lacking('priceCheckedAt');

  const restaurant: Restaurant = {
    id: draft.id,
    cityId: draft.cityId,
    nameJa,
    nameEn: offer.nameEn ?? (nameKana && romanize(nameKana)) ?? nameJa,
    lat: draft.lat,
    lng: draft.lng,
    category,
    priceYen,
    priceSource: 'menu',
    priceCheckedAt,
    ...draft.timetable,
    addressText: draft.addressText,
    updatedAt: draft.updatedAt ?? updatedOn(priceCheckedAt),
    ...withoutGaps({
      nameKana,
      chain,
      ...offer.dish,
      ...offer.condition,
      sample: draft.sample,
    }),
  };
  const inherits = chain ? MENU_PARTS.filter(part => !offer[part]) : [];
  return { restaurant: applyMenus({ restaurant, inherits }, menus), inherits };
}

const yen = (amount: number) => `¥${amount.toLocaleString('en')}`;
