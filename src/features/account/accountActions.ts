import type { Session, SignInProvider, User } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import { selectAccountUser, signedIn, signedOut } from './accountSlice';
import { openSession } from './openSession';

const beginSession =
  ({ token, user }: Session): AppThunk<Promise<void>> =>
  async (dispatch, getState, { secretStore, clock }) => {
    await secretStore.write(token);
    const isReturning = selectAccountUser(getState())?.id === user.id;
    dispatch(signedIn({ user, isReturning, at: clock.now() }));
  };

export const signInWithCode =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { accountApi }) =>
    dispatch(beginSession(await accountApi.verifyCode(email, code)));

/** Does nothing when the user closes the provider's sheet. */
export const signInWithProvider =
  (provider: SignInProvider): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { accountApi, socialSignIn }) => {
    const credential = await socialSignIn.signIn(provider);
    if (credential) {
      const session = await accountApi.signInWith(provider, credential);
      await dispatch(beginSession(session));
    }
  };

/** Works offline: a session that the server never hears about ends by itself. */
export const signOut =
  (user: User): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { accountApi, secretStore }) => {
    const token = await secretStore.read();
    dispatch(signedOut(user));
    if (token !== null) {
      accountApi
        .withToken(token)
        .signOut()
        .catch(() => {});
    }
  };

export const deleteAccount =
  (user: User): AppThunk<Promise<void>> =>
  async dispatch => {
    const session = await dispatch(openSession());
    let isDeleted = false;
    try {
      await session.call(async api => {
        await api.deleteAccount();
        isDeleted = true;
      });
    } catch (error) {
      // A sync that runs meanwhile may meet the 401 first and end the session.
      if (!isDeleted) {
        throw error;
      }
    }
    dispatch(signedOut(user));
  };
