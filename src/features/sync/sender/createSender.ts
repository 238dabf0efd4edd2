import type { AppStore } from '@app/store';
import { selectIsSignedIn, SessionOver } from '@features/account';
import { selectIsOnline } from '@features/device';
import { ApiError } from '@services/api/ApiError';
import { selectWaitingChanges } from '../outbox/selectors';
import { runRound } from './runRound';
import { senderRested, senderStarted } from './senderSlice';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

/** Runs one sign-in's rounds, one after another, until nothing is left to do. */
export function createSender({ dispatch, getState }: AppStore) {
  const lifetime = new AbortController();
  let isRunning = false;
  let isPullDue = true;
  let isToldToWait = false;
  let isFailing = false;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const hasWork = () =>
    !lifetime.signal.aborted &&
    selectIsSignedIn(getState()) &&
    selectIsOnline(getState()) &&
    !isToldToWait &&
    (isPullDue || selectWaitingChanges(getState()).length > 0);

  function scheduleRetry(error: unknown) {
    const askedSeconds = error instanceof ApiError && error.retryAfterSeconds;
    const waitMs = askedSeconds ? askedSeconds * 1000 : retryMs;
    isFailing = true;
    isPullDue = true;
    isToldToWait = Boolean(askedSeconds);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    retryTimer = setTimeout(() => {
      isToldToWait = false;
      send();
    }, waitMs);
  }

  async function send() {
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (hasWork()) {
        const withPull = isPullDue;
        isPullDue = false;
        clearTimeout(retryTimer);
        dispatch(senderStarted());
        await dispatch(runRound(withPull, lifetime.signal));
        isFailing = false;
        retryMs = FIRST_RETRY_MS;
      }
    } catch (error) {
      if (!(error instanceof SessionOver)) {
        scheduleRetry(error);
      }
    }
    isRunning = false;
    if (!lifetime.signal.aborted) {
      dispatch(senderRested({ isFailing }));
    }
  }

  return {
    send,
    sendAndPull() {
      isPullDue = true;
      retryMs = FIRST_RETRY_MS;
      send();
    },
    stop() {
      lifetime.abort();
      clearTimeout(retryTimer);
    },
  };
}
