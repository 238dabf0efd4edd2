import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@app/store';
import { selectAccountUser, selectIsSignedIn } from '@features/account';
import { selectIsOnline } from '@features/device';
import { selectOwnChanges, selectWaitingChanges } from './outbox/selectors';
import { selectIsRefreshing } from './sender/senderSlice';

type SyncPhase = 'off' | 'ended' | 'offline' | 'retrying' | 'syncing' | 'idle';

function selectPhase(state: RootState): SyncPhase {
  if (!selectIsSignedIn(state)) {
    return selectAccountUser(state) ? 'ended' : 'off';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (state.sender.isFailing) {
    return 'retrying';
  }
  return state.sender.isSending ? 'syncing' : 'idle';
}

export const selectSyncStatus = createSelector(
  [selectPhase, selectOwnChanges, selectWaitingChanges, selectIsRefreshing],
  (phase, own, waiting, isRefreshing) => ({
    phase,
    waiting: waiting.length,
    refused: own.length - waiting.length,
    isRefreshing,
  }),
);

/** Just after signing in, an empty list may only mean that it has not arrived yet. */
export const selectIsFirstPull = (state: RootState) =>
  selectPhase(state) === 'syncing' && !state.mealCopy.isComplete;
