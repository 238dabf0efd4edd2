import type { Restaurant } from '@cheap-eats/domain';
import type { Db } from '../../database/tables.ts';
import type { ChainMenu, Listing } from '../sheets/menus.ts';
import { editCatalog } from './catalogLock.ts';
import {
  branchesOf,
  followMenus,
  readMenus,
  writeMenus,
} from './chainMenus.ts';
import { changesOf, type Change } from './changes.ts';
import { refuseMixingSamples, refuseReusedIds } from './importGuards.ts';
import { writePlaces } from './places.ts';

interface ImportOptions {
  /** The sources to credit. Without them, each row keeps the ones it has. */
  credits?: string[];
  dryRun?: boolean;
}

/** Adds or updates places and menu lines, and reprices those chains' branches. */
export function importCatalog(
  db: Db,
  { listings, menus }: { listings: Listing[]; menus: ChainMenu[] },
  { credits, dryRun }: ImportOptions = {},
): Promise<Change[]> {
  const restaurants = listings.map(listing => listing.restaurant);
  const importedIds = new Set(restaurants.map(restaurant => restaurant.id));

  async function edit(transaction: Db) {
    await refuseMixingSamples(transaction, restaurants);
    await writeMenus(transaction, menus, credits);
    const follow = followMenus(await readMenus(transaction));
    const otherBranches = (await branchesOf(transaction, menus)).filter(
      branch => !importedIds.has(branch.restaurant.id),
    );
    const rewrites = await writePlaces(transaction, [
      ...listings.map(listing => ({ ...follow(listing), credits })),
      ...otherBranches.map(follow),
    ]);
    refuseReusedIds(rewrites);
    return rewrites.flatMap(changesOf);
  }
  return editCatalog(db, edit, { dryRun });
}

/** For complete records, which follow no menu. */
export function importRestaurants(
  db: Db,
  restaurants: Restaurant[],
  options?: ImportOptions,
): Promise<Change[]> {
  const listings = restaurants.map(restaurant => ({
    restaurant,
    inherits: [],
  }));
  return importCatalog(db, { listings, menus: [] }, options);
}
