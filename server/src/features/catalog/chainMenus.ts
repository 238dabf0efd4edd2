import { MAX_PRICE_YEN } from '@cheap-eats/domain';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import {
  applyMenus,
  menuKey,
  menusByChain,
  type ChainMenu,
  type Listing,
} from '../sheets/menus.ts';
import { selectPlaces, type StoredPlace } from './places.ts';

export async function readMenus(db: Db): Promise<ChainMenu[]> {
  const rows = await db
    .selectFrom('chain_menus')
    .select('menu')
    .orderBy('key')
    .execute();
  return rows.map(row => row.menu);
}

export async function writeMenus(
  db: Db,
  menus: ChainMenu[],
  credits?: string[],
) {
  const lines = menus.map(menu => ({ key: menuKey(menu), menu }));
  const givenCredits = sql`${credits ?? null}::text[]`;
  await sql`
    insert into chain_menus as stored (key, menu, credits)
    select key, menu, coalesce(${givenCredits}, '{}')
    from jsonb_to_recordset(${JSON.stringify(lines)}) as given (key text, menu jsonb)
    on conflict (key) do update
    set menu = excluded.menu, credits = coalesce(${givenCredits}, stored.credits)
  `.execute(db);
}

/** The stored places that follow any of these menus' chains. */
export function branchesOf(db: Db, menus: ChainMenu[]) {
  const chains = [...new Set(menus.map(menu => menu.chain))];
  return selectPlaces(db)
    .where('chain', '=', sql<string>`any(${chains})`)
    .where('status', '<>', 'removed')
    .where(sql<boolean>`inherits <> '{}'`)
    .execute();
}

/** Brings a place in line with its chain's menu, which may price it off the map. */
export function followMenus(menus: ChainMenu[]) {
  const menusOf = menusByChain(menus);
  return (listing: Listing): StoredPlace => {
    const { inherits } = listing;
    const restaurant = applyMenus(listing, menusOf(listing.restaurant.chain));
    const isPricedOut =
      inherits.includes('price') && restaurant.priceYen > MAX_PRICE_YEN;
    return {
      restaurant,
      inherits,
      status: isPricedOut ? 'overBudget' : 'listed',
    };
  };
}
