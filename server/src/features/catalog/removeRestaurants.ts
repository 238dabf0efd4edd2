import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { OperatorError } from '../../OperatorError.ts';
import { editCatalog } from './catalogLock.ts';
import { changesOf, type Change } from './changes.ts';
import { selectPlaces, writePlaces } from './places.ts';

/** Delists restaurants, all or nothing. Their rows stay. */
export function removeRestaurants(db: Db, ids: string[]): Promise<Change[]> {
  return editCatalog(db, async transaction => {
    const places = await selectPlaces(transaction)
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
    const known = new Set(places.map(place => place.restaurant.id));
    const unknown = ids.filter(id => !known.has(id));
    if (unknown.length > 0) {
      throw new OperatorError(
        `No restaurant has the id ${unknown.join(', ')}. Nothing was removed.`,
      );
    }
    const rewrites = await writePlaces(
      transaction,
      places.map(place => ({ ...place, status: 'removed' })),
    );
    return rewrites.flatMap(changesOf);
  });
}
