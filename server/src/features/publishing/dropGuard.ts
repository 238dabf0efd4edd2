import { OperatorError } from '../../OperatorError.ts';
import type { CityPlan } from './prepareCity.ts';

const MAX_DROPPED_SHARE = 1 / 5;

function dropOf({ facts, latest, served, ...city }: CityPlan) {
  const before = served?.restaurantCount ?? latest?.restaurant_count ?? 0;
  // The second figure catches a database that never knew the served version.
  const dropped = Math.max(
    (latest?.restaurant_count ?? 0) - city.keptCount,
    before - city.restaurantCount,
  );
  return { name: facts.nameEn, before, dropped };
}

/** A large drop is more often a slip than a wave of closures. */
export function refuseLargeDrops(cities: CityPlan[]) {
  const drops = cities
    .map(dropOf)
    .filter(({ before, dropped }) => dropped > before * MAX_DROPPED_SHARE)
    .map(({ name, before, dropped }) => `${name} (${dropped} of ${before})`);
  if (drops.length > 0) {
    throw new OperatorError(
      `This would drop over a fifth of ${drops.join(', ')}. Nothing was published. If that is right, add --allow-drop.`,
    );
  }
}
