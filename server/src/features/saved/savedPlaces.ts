import type { SaveChange, SavedState } from '@cheap-eats/domain';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../../http/HttpError.ts';
import { sessionEnded, type Caller } from '../auth/index.ts';
import { saveChangeQuery, savedRowsQuery } from './queries.ts';

export async function readSavedState(
  db: Db,
  caller: Caller,
): Promise<SavedState> {
  const { rows } = await savedRowsQuery(caller).execute(db);
  if (rows.length === 0) {
    throw sessionEnded();
  }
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
  change: SaveChange,
): Promise<void> {
  const query = saveChangeQuery(caller, restaurantId, change);
  const [outcome] = (await query.execute(db)).rows;
  if (!outcome) {
    throw sessionEnded();
  }
  if (change.saved && !outcome.isKnown) {
    throw notFound('restaurant');
  }
}
