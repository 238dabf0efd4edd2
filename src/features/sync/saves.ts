import {
  summarizePlace,
  type PlaceSummary,
  type SavedPlace,
} from '@cheap-eats/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@app/store';
import { selectAccountUser, selectIsSignedIn } from '@features/account';
import { byRestaurant, isSave, toSaveChange } from './copy/savedCopySlice';
import { latestStamp, type PlaceChange } from './outbox/changes';
import { outboxAmended } from './outbox/outboxSlice';
import { selectChanges } from './outbox/selectors';

const selectEntries = (state: RootState) => state.savedCopy.entries;

const selectEntriesById = createSelector(selectEntries, entries =>
  byRestaurant(entries),
);

/** The server's last word on a place, as far as this phone knows. */
export function selectServerChange(state: RootState, restaurantId: string) {
  const entry = selectEntriesById(state).get(restaurantId);
  return entry && toSaveChange(entry);
}

type Saves = Map<string, SavedPlace>;

// A settled removal changes nothing that shows, so the list need not be sorted again.
const areSameSaves = (a: Saves, b: Saves) =>
  a.size === b.size &&
  Array.from(a.values()).every(save => b.get(save.restaurantId) === save);

/** By restaurant id: the account's saves, then its waiting changes and the anonymous saves. */
export const selectSaves = createSelector(
  [selectEntries, selectChanges, selectAccountUser],
  (entries, changes, user) => {
    const saves = byRestaurant(user ? entries.filter(isSave) : []);
    for (const change of changes) {
      const isShown = change.userId === null || change.userId === user?.id;
      if (change.kind !== 'place' || !isShown) {
        continue;
      }
      if (change.place) {
        saves.set(change.restaurantId, change.place);
      } else {
        saves.delete(change.restaurantId);
      }
    }
    return saves;
  },
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: areSameSaves },
  },
);

const selectWaiting = (
  state: RootState,
  restaurantId: string,
  userId: string | null,
) =>
  selectChanges(state).find(
    (change): change is PlaceChange =>
      change.kind === 'place' &&
      change.restaurantId === restaurantId &&
      change.userId === userId,
  );

const queuePlaceChange =
  (change: Pick<PlaceChange, 'userId' | 'restaurantId' | 'place'>): AppThunk =>
  (dispatch, getState, { clock, phone }) => {
    const { restaurantId, userId } = change;
    const replaced = selectWaiting(getState(), restaurantId, userId);
    const onServer = selectServerChange(getState(), restaurantId);
    dispatch(
      outboxAmended({
        drop: replaced && [replaced],
        add: {
          ...change,
          kind: 'place',
          id: phone.randomUuid(),
          madeAt: clock.now(),
          seen: latestStamp(onServer?.at, replaced?.seen, replaced?.stamp),
        },
      }),
    );
  };

export const savePlace =
  (place: PlaceSummary & { id: string }, datasetVersion: number): AppThunk =>
  (dispatch, getState, { clock }) => {
    const user = selectIsSignedIn(getState()) && selectAccountUser(getState());
    const restaurantId = place.id;
    const savedAt = new Date(clock.now()).toISOString();
    dispatch(
      queuePlaceChange({
        userId: user ? user.id : null,
        restaurantId,
        place: {
          ...summarizePlace(place),
          restaurantId,
          savedAt,
          datasetVersion,
        },
      }),
    );
  };

/** After a 401 one place can be saved twice: anonymously, and in the account. */
export const removeSave =
  (restaurantId: string): AppThunk =>
  (dispatch, getState) => {
    const anonymous = selectWaiting(getState(), restaurantId, null);
    if (anonymous) {
      dispatch(outboxAmended({ drop: [anonymous] }));
    }
    const user = selectAccountUser(getState());
    if (user && selectSaves(getState()).has(restaurantId)) {
      dispatch(
        queuePlaceChange({ userId: user.id, restaurantId, place: null }),
      );
    }
  };
