import type { Session, SignInProvider, User } from '@cheap-eats/domain';
import type { AppThunk } from '@app/store';
import { signedIn, signedOut, type SignInMethod } from './accountSlice';
import { openSession } from './openSession';

const beginSession =
  ({ token, user }: Session, method: SignInMethod): AppThunk<Promise<void>> =>
  async (dispatch, getState, { secretStore, clock }) => {
    await secretStore.write(token);
    const last = getState().account;
    const isReturning = last.user?.id === user.id;
    // By two methods one address can be two live accounts; by one method it cannot.
    const isSameLogin =
      last.method === method && !!user.email && last.user?.email === user.email;
    const deletedUserId =
      isSameLogin && !isReturning ? last.user?.id : undefined;
    const at = clock.now();
    dispatch(signedIn({ user, isReturning, method, deletedUserId, at }));
  };

export const signInWithCode =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { accountApi }) =>
    dispatch(beginSession(await accountApi.verifyCode(email, code), 'code'));

/** Does nothing when the user closes the provider's sheet. */
export const signInWithProvider =
  (provider: SignInProvider): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { accountApi, socialSignIn }) => {
    const credential = await socialSignIn.signIn(provider);
    if (credential) {
      const session = await accountApi.signInWith(provider, credential);
      await dispatch(beginSession(session, provider));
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
