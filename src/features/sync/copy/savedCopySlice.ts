import {
  supersedes,
  type Removal,
  type SaveChange,
  type SavedPlace,
  type SavedState,
} from '@cheap-eats/domain';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { changesSettled } from '../outbox/changes';
import { isChangeOfUser, isSameList } from './copyRules';

type Entry = SavedPlace | Removal;

/** The server's last word on each place. */
export interface SavedCopy {
  entries: Entry[];
}

export const isSave = (entry: Entry) => 'savedAt' in entry;

export const toSaveChange = (entry: Entry): SaveChange =>
  isSave(entry)
    ? { saved: true, at: entry.savedAt }
    : { saved: false, at: entry.removedAt };

export const byRestaurant = <Item extends Entry>(entries: Item[]) =>
  new Map(entries.map(entry => [entry.restaurantId, entry]));

const initialState: SavedCopy = { entries: [] };

const savedCopySlice = createSlice({
  name: 'savedCopy',
  initialState,
  reducers: {
    savesPulled(state, { payload }: PayloadAction<SavedState>) {
      const entries = [...payload.saves, ...payload.removals];
      return isSameList(current(state).entries, entries) ? state : { entries };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(changesSettled, (state, { payload: outcomes }) => {
        const accepted = outcomes.flatMap(({ change, refusal }) =>
          change.kind === 'place' && !refusal ? change : [],
        );
        if (accepted.length === 0) {
          return state;
        }
        const entries = byRestaurant(current(state).entries);
        for (const { restaurantId, place, stamp: at } of accepted) {
          const held = entries.get(restaurantId);
          const saved = place !== null;
          // The server answers alike whether a change won or lost.
          if (at && supersedes({ saved, at }, held && toSaveChange(held))) {
            const removal = { restaurantId, removedAt: at };
            entries.set(
              restaurantId,
              saved ? { ...place, savedAt: at } : removal,
            );
          }
        }
        return { entries: Array.from(entries.values()) };
      })
      .addMatcher(isChangeOfUser, () => initialState),
});

export const savedCopyReducer = savedCopySlice.reducer;
export const { savesPulled } = savedCopySlice.actions;
