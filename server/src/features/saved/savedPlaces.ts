import type { SaveChange, SavedState } from '@cheap-eats/domain';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../../http/HttpError.ts';
import type { Caller } from '../auth/index.ts';
import { saveChange, savedRows } from './queries.ts';

export async function readSavedState(
  db: Db,
  caller: Caller,
): Promise<SavedState> {
  const rows = await savedRows.run(db, caller);
  const serverTime = new Date(caller.now).toISOString();
  const state: SavedState = { saves: [], removals: [], serverTime };
  for (const { saved, sample, ...place } of rows) {
    if (saved) {
      state.saves.push(sample ? { ...place, sample } : place);
    } else if (saved === false) {
      const { restaurantId, savedAt: removedAt } = place;
      state.removals.push({ restaurantId, removedAt });
    }
  }
  return state;
}

export async function applySaveChange(
  db: Db,
  caller: Caller,
  restaurantId: string,
  { saved, at }: SaveChange,
): Promise<void> {
  const [place] = await saveChange.run(db, caller, restaurantId, saved, at);
  if (saved && !place.isKnown) {
    throw notFound('restaurant');
  }
}
