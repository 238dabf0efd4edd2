import { stampChange, type Timestamp } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import type { OpenSession } from '@features/account';
import {
  changesSettled,
  latestStamp,
  type Change,
  type Outcome,
} from '../outbox/changes';
import { changesStamped } from '../outbox/outboxSlice';
import { selectWaitingChanges } from '../outbox/selectors';
import { selectServerChange } from '../saves';
import { sendChange } from './sendChange';
import { selectClockOffset } from './senderSlice';

/** Each settling rewrites the stored copy, so a long outbox settles in batches. */
const BATCH_SIZE = 50;

/** Dates each new save and removal by the server's clock, and after all that it had seen. */
const stampNewChanges =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const stamps: Record<string, Timestamp> = {};
    for (const change of selectWaitingChanges(state)) {
      if (change.kind === 'place' && !change.stamp) {
        const { restaurantId, madeAt, isMerged, seen } = change;
        const onServer = isMerged && selectServerChange(state, restaurantId);
        stamps[change.id] = stampChange(
          Math.min(madeAt, clock.now()) + selectClockOffset(state),
          latestStamp(seen, onServer?.at),
        );
      }
    }
    if (Object.keys(stamps).length > 0) {
      dispatch(changesStamped(stamps));
    }
  };

const sendBatch =
  (session: OpenSession, batch: Change[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const outcomes: Outcome[] = [];
    try {
      for (const change of batch) {
        const outcome = await sendChange(session, change);
        outcomes.push(outcome);
        // A refusal is folded into that meal's next change, which this batch may hold.
        if (outcome.refusal) {
          break;
        }
      }
    } finally {
      if (outcomes.length > 0 && session.isOpen()) {
        dispatch(changesSettled(outcomes));
      }
    }
  };

/** Sends in order until nothing waits, and tells whether any meal was sent. */
export const sendOutbox =
  (session: OpenSession): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    let hasSentMeals = false;
    while (session.isOpen() && selectWaitingChanges(getState()).length > 0) {
      dispatch(stampNewChanges());
      const batch = selectWaitingChanges(getState()).slice(0, BATCH_SIZE);
      await dispatch(sendBatch(session, batch));
      hasSentMeals ||= batch.some(change => change.kind !== 'place');
    }
    return hasSentMeals;
  };
