import type { AppThunk } from '@app/store';
import type { SessionApi } from '@services/api/accountApi';
import { ApiError } from '@services/api/ApiError';
import {
  selectAccountUser,
  selectIsSignedIn,
  sessionEnded,
} from './accountSlice';

/** The sign-in that a call belongs to is over, so its reply means nothing. */
export class SessionOver extends Error {}

export interface OpenSession {
  isOpen(): boolean;
  call<Answer>(request: (api: SessionApi) => Promise<Answer>): Promise<Answer>;
}

/** Ties calls to the present sign-in. A 401 ends it, and a late reply is dropped. */
export const openSession =
  (signal?: AbortSignal): AppThunk<Promise<OpenSession>> =>
  async (dispatch, getState, { accountApi, secretStore }) => {
    // Each sign-in brings a new object, even for the same user.
    const user = selectAccountUser(getState());
    const token = await secretStore.read();

    const isOpen = () =>
      !signal?.aborted &&
      selectIsSignedIn(getState()) &&
      selectAccountUser(getState()) === user;

    function assertOpen() {
      if (!isOpen()) {
        throw new SessionOver();
      }
    }

    function end() {
      dispatch(sessionEnded());
      return new SessionOver();
    }

    return {
      isOpen,
      async call(request) {
        assertOpen();
        if (token === null) {
          throw end();
        }
        try {
          return await request(accountApi.withToken(token)).finally(assertOpen);
        } catch (error) {
          throw error instanceof ApiError && error.status === 401
            ? end()
            : error;
        }
      },
    };
  };
