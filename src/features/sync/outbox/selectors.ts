import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@app/store';
import { selectAccountUser } from '@features/account';

export const selectChanges = (state: RootState) => state.outbox.changes;

/** Leaves out anonymous saves, and what waits for an earlier user to come back. */
export const selectOwnChanges = createSelector(
  [selectChanges, selectAccountUser],
  (changes, user) => changes.filter(change => change.userId === user?.id),
);

export const selectWaitingChanges = createSelector(selectOwnChanges, changes =>
  changes.filter(change => !change.refusal),
);
