import type { AppThunk } from '@app/store';
import { openSession, type OpenSession } from '@features/account';
import { badgesPulled } from '../copy/badgeCopySlice';
import { mealsPulled } from '../copy/mealCopySlice';
import { savesPulled } from '../copy/savedCopySlice';
import { discardMealChange } from '../mealActions';
import { selectMeal, selectMealChanges } from '../mealSelectors';
import { clockCompared } from './senderSlice';
import { sendOutbox } from './sendOutbox';

const pullSaves =
  (session: OpenSession): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock }) => {
    const saved = await session.call(api => api.readSaved());
    dispatch(clockCompared(Date.parse(saved.serverTime) - clock.now()));
    dispatch(savesPulled(saved));
  };

const pullMeals =
  (session: OpenSession): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(mealsPulled(await session.call(api => api.listMeals())));
    // A refused edit of a meal deleted elsewhere has no row left to discard it from.
    for (const { mealId, refusal } of selectMealChanges(getState())) {
      if (refusal && !selectMeal(getState(), mealId)) {
        dispatch(discardMealChange(mealId));
      }
    }
  };

/** One call at a time, so that no pulled list is older than a settled change. */
export const runRound =
  (withPull: boolean, signal: AbortSignal): AppThunk<Promise<void>> =>
  async dispatch => {
    const session = await dispatch(openSession(signal));
    if (withPull) {
      // Before sending, because stamps need the server's clock and its removals.
      await dispatch(pullSaves(session));
    }
    const hasSentMeals = await dispatch(sendOutbox(session));
    // Before the meals complete the copy: a badge that arrives later is announced as new.
    if (withPull || hasSentMeals) {
      dispatch(badgesPulled(await session.call(api => api.listBadges())));
    }
    if (withPull) {
      await dispatch(pullMeals(session));
    }
  };
