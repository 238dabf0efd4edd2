import type { AppThunk } from '@app/store';
import type { OpenSession } from '@features/account';
import { changesSettled, type Change, type Outcome } from '../outbox/changes';
import { selectWaitingChanges } from '../outbox/selectors';
import { sendChange } from './sendChange';
import { stampNewChanges } from './stampNewChanges';

/** Each settling rewrites the stored copy, so a long outbox settles in batches. */
const BATCH_SIZE = 50;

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
