import { foldText, haversineMeters, type Restaurant } from '@cheap-eats/domain';
import type { Db } from '../../database/tables.ts';
import { OperatorError } from '../../OperatorError.ts';
import type { Rewrite } from './places.ts';

const SAME_PLACE_METERS = 500;

export async function refuseMixingSamples(db: Db, restaurants: Restaurant[]) {
  const stored = await db
    .selectFrom('restaurants')
    .select('sample')
    .limit(1)
    .executeTakeFirst();
  const holdsSamples = Boolean((stored ?? restaurants[0])?.sample);
  const misfit = restaurants.find(
    restaurant => Boolean(restaurant.sample) !== holdsSamples,
  );
  if (misfit) {
    const clash = holdsSamples
      ? `${misfit.id} is a real place, and this catalogue holds samples`
      : `${misfit.id} is a sample, and this catalogue holds real places`;
    throw new OperatorError(
      `${clash}. The two never mix: point DATABASE_URL at another database.`,
    );
  }
}

/**
 * Saves and meals point at an id for good. A place may be renamed or moved,
 * though not both at once; a removed one comes back only as it was.
 */
function isAnotherPlace({ before, after }: Rewrite): boolean {
  if (!before) {
    return false;
  }
  const renamed = foldText(before.nameJa) !== foldText(after.restaurant.nameJa);
  const moved = haversineMeters(before, after.restaurant) > SAME_PLACE_METERS;
  return before.status === 'removed' ? renamed || moved : renamed && moved;
}

export function refuseReusedIds(rewrites: Rewrite[]) {
  const [first, ...others] = rewrites.filter(isAnotherPlace);
  if (!first?.before) {
    return;
  }
  const { before, after } = first;
  const meters = Math.round(haversineMeters(before, after.restaurant));
  const more = others.length > 0 ? ` (${others.length} more like it)` : '';
  throw new OperatorError(
    `The id ${after.restaurant.id} belongs to ${before.nameJa}, and ${after.restaurant.nameJa}, ${meters} m away, looks like another place${more}. Give it a new id.`,
  );
}
