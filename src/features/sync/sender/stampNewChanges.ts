import { stampChange, type Timestamp } from '@cheap-eats/domain';
import type { AppThunk, RootState } from '@app/store';
import { latestStamp, type PlaceChange } from '../outbox/changes';
import { changesStamped } from '../outbox/outboxSlice';
import { selectWaitingChanges } from '../outbox/selectors';
import { selectServerChange } from '../saves';
import { selectClockOffset } from './senderSlice';

function stampFor(change: PlaceChange, state: RootState, phoneNow: number) {
  const offset = selectClockOffset(state);
  const madeAt = Math.min(change.madeAt, phoneNow) + offset;
  const rival =
    change.isMerged && selectServerChange(state, change.restaurantId)?.at;
  if (!rival) {
    return stampChange(madeAt, change.seen);
  }
  // A merged save has seen nothing of the account, so it yields only to what truly came later.
  const rivalAt = Date.parse(rival);
  const isRivalLater = rivalAt > madeAt && rivalAt <= phoneNow + offset;
  return stampChange(
    madeAt,
    isRivalLater ? change.seen : latestStamp(change.seen, rival),
  );
}

/** Dates each new save and removal by the server's clock, and after all that it had seen. */
export const stampNewChanges =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const stamps: Record<string, Timestamp> = {};
    for (const change of selectWaitingChanges(getState())) {
      if (change.kind === 'place' && !change.stamp) {
        stamps[change.id] = stampFor(change, getState(), clock.now());
      }
    }
    if (Object.keys(stamps).length > 0) {
      dispatch(changesStamped(stamps));
    }
  };
