import type { Timestamp } from '@cheap-eats/domain';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '@features/account';
import { changesSettled, type Change, type Outcome } from './changes';
import { foldRefusals } from './foldRefusals';
import { mergeAnonymous } from './mergeAnonymous';

/** Every change that the server has yet to accept, oldest first. */
export interface Outbox {
  changes: Change[];
}

interface Amendment {
  drop?: Change[];
  add?: Change;
}

function settle(changes: Change[], outcomes: Outcome[]) {
  const byId = new Map(outcomes.map(outcome => [outcome.change.id, outcome]));
  return changes.flatMap(change => {
    const outcome = byId.get(change.id);
    if (!outcome) {
      return change;
    }
    return outcome.refusal ? { ...change, refusal: outcome.refusal } : [];
  });
}

const initialState: Outbox = { changes: [] };

// Reading through `current` spares a proxy for each of thousands of changes.
const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxAmended(state, { payload }: PayloadAction<Amendment>) {
      const { drop = [], add } = payload;
      const dropped = new Set(drop.map(change => change.id));
      const kept = current(state).changes.filter(({ id }) => !dropped.has(id));
      return { changes: add ? foldRefusals([...kept, add]) : kept };
    },
    changesStamped: (
      state,
      { payload }: PayloadAction<Record<string, Timestamp>>,
    ) => ({
      changes: current(state).changes.map(change => {
        const stamp = payload[change.id];
        return stamp ? { ...change, stamp } : change;
      }),
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(changesSettled, (state, { payload }) => ({
        changes: foldRefusals(settle(current(state).changes, payload)),
      }))
      .addCase(signedIn, (state, { payload: { user, at, deletedUserId } }) => {
        const { changes } = current(state);
        const kept = changes.filter(one => one.userId !== deletedUserId);
        return { changes: mergeAnonymous(kept, user.id, at) };
      })
      .addCase(signedOut, (state, { payload: user }) => ({
        changes: current(state).changes.filter(one => one.userId !== user.id),
      })),
});

export const outboxReducer = outboxSlice.reducer;
export const { outboxAmended, changesStamped } = outboxSlice.actions;
