import type { Change, PlaceChange } from './changes';

const placeChangesOf = (changes: Change[], userId: string | null) =>
  new Map(
    changes
      .filter(change => change.kind === 'place')
      .filter(change => change.userId === userId)
      .map(change => [change.restaurantId, change]),
  );

/** Hands the anonymous saves to the user who signs in, as if made at that moment. */
export function mergeAnonymous(
  changes: Change[],
  userId: string,
  madeAt: number,
): Change[] {
  const own = placeChangesOf(changes, userId);
  const kept = new Set(changes);
  for (const [restaurantId, anonymous] of placeChangesOf(changes, null)) {
    const merged: PlaceChange = {
      ...anonymous,
      userId,
      madeAt,
      isMerged: true,
    };
    const replaced = own.get(restaurantId);
    if (replaced) {
      merged.seen = replaced.stamp;
      kept.delete(replaced);
    }
    kept.delete(anonymous);
    kept.add(merged);
  }
  return Array.from(kept);
}
