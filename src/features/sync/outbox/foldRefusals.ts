import type { Change, MealChange } from './changes';

function fold(refused: MealChange, next: MealChange): MealChange {
  if (next.kind !== 'editMeal' || refused.kind === 'deleteMeal') {
    return next;
  }
  const { fields, ...queued } = next;
  return refused.kind === 'addMeal'
    ? { ...queued, kind: 'addMeal', meal: { ...refused.meal, ...fields } }
    : { ...queued, fields: { ...refused.fields, ...fields } };
}

/**
 * Folds a meal's refused change into its next one, so that a correction is
 * sent whole. Changes that merely wait are never folded: the server may have
 * taken one whose reply was lost, and would ignore it as a repeat.
 */
export function foldRefusals(changes: Change[]): Change[] {
  const refusedByMeal = new Map<string, MealChange>();
  const kept = new Set<Change>();
  for (const change of changes) {
    if (change.kind === 'place') {
      kept.add(change);
      continue;
    }
    const refused = refusedByMeal.get(change.mealId);
    if (refused) {
      refusedByMeal.delete(change.mealId);
      kept.delete(refused);
    } else if (change.refusal) {
      refusedByMeal.set(change.mealId, change);
    }
    kept.add(refused ? fold(refused, change) : change);
  }
  return Array.from(kept);
}
