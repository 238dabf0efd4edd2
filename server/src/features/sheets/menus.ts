import {
  findCityFacts,
  type PlainDate,
  type Restaurant,
  type Timestamp,
} from '@cheap-eats/domain';

/** What a branch can take from its chain. */
export const MENU_PARTS = [
  'price',
  'condition',
  'dish',
  'category',
  'nameEn',
] as const;
export type MenuPart = (typeof MENU_PARTS)[number];

const FIELDS_OF = {
  price: ['priceYen', 'priceCheckedAt'],
  condition: ['priceCondition'],
  dish: ['dishJa', 'dishEn'],
  category: ['category'],
  nameEn: ['nameEn'],
} as const;

export const inheritedFields = (parts: readonly MenuPart[]) =>
  parts.flatMap(part => FIELDS_OF[part]);

/** One line of a menu file. Its price may be over the catalogue's limit. */
export interface ChainMenu extends Pick<
  Restaurant,
  'priceYen' | 'priceCheckedAt' | 'priceCondition' | 'dishJa' | 'dishEn'
> {
  chain: string;
  /** As in `CityFacts.prefectureJa`. Null is the line for everywhere else. */
  prefecture: string | null;
  category?: Restaurant['category'];
  nameEn?: string;
}

/** A restaurant, and the parts of it that follow its chain's menu. */
export interface Listing {
  restaurant: Restaurant;
  inherits: readonly MenuPart[];
}

export const menuKey = (menu: ChainMenu) =>
  `${menu.chain} (${menu.prefecture ?? 'nationwide'})`;

/** The `updatedAt` of a record that has none: never the clock, so that imports repeat. */
export const updatedOn = (date: PlainDate): Timestamp => `${date}T00:00:00Z`;

/** Looks up a chain's lines without a search of all. */
export function menusByChain(menus: readonly ChainMenu[]) {
  const byChain = new Map<string | undefined, ChainMenu[]>();
  const menusOf = (chain?: string) => byChain.get(chain) ?? [];
  menus.forEach(menu =>
    byChain.set(menu.chain, [...menusOf(menu.chain), menu]),
  );
  return menusOf;
}

/** The line for a place's prefecture, with its gaps filled from the nationwide one. */
export function menuFor(
  place: Pick<Restaurant, 'chain' | 'cityId'>,
  menus: readonly ChainMenu[],
): ChainMenu | undefined {
  const lineFor = (prefecture?: string | null) =>
    menus.find(
      menu => menu.chain === place.chain && menu.prefecture === prefecture,
    );
  const local = lineFor(findCityFacts(place.cityId)?.prefectureJa);
  const nationwide = lineFor(null);
  if (!local || !nationwide) return local ?? nationwide;

  // Another dish has neither the nationwide dish's translation nor its condition.
  const { category, nameEn, dishJa } = nationwide;
  const isSameDish = (local.dishJa ?? dishJa) === dishJa;
  return { ...(isSameDish ? nationwide : { category, nameEn }), ...local };
}

/** The inheritance rule. The result's price may be over the catalogue's limit. */
export function applyMenus(
  { restaurant, inherits }: Listing,
  menus: readonly ChainMenu[],
): Restaurant {
  const menu = inherits.length > 0 && menuFor(restaurant, menus);
  if (!menu) return restaurant;

  const { nameEn = restaurant.nameEn, category = restaurant.category } = menu;
  const offered = { ...menu, nameEn, category };
  const branch = { ...restaurant };
  for (const field of inheritedFields(inherits)) {
    if (offered[field] === undefined) delete branch[field];
    else Object.assign(branch, { [field]: offered[field] });
  }
  if (branch.priceCheckedAt !== restaurant.priceCheckedAt) {
    branch.updatedAt = updatedOn(branch.priceCheckedAt);
  }
  return branch;
}
