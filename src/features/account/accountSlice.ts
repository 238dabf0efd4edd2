import type { SignInProvider, User } from '@cheap-eats/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineStorage } from '@utils/sliceStorage';

export type SignInMethod = SignInProvider | 'code';

/** The token is not here: it lives only in the secret store. */
interface AccountState {
  /** Whose data is on this phone. Outlasts a session that the server ended. */
  user: User | null;
  method?: SignInMethod;
  isSignedIn: boolean;
}

interface SignIn {
  user: User;
  /** Whether the data already on the phone is this user's. */
  isReturning: boolean;
  method: SignInMethod;
  /** The last user, where this sign-in proves that their account was deleted. */
  deletedUserId?: string;
  at: number;
}

const initialState: AccountState = { user: null, isSignedIn: false };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<SignIn>) => ({
      user: payload.user,
      method: payload.method,
      isSignedIn: true,
    }),
    sessionEnded(state) {
      state.isSignedIn = false;
    },
    signedOut: (_state, _action: PayloadAction<User>) => initialState,
  },
  selectors: {
    selectAccountUser: state => state.user,
    selectIsSignedIn: state => state.isSignedIn,
  },
});

export const accountReducer = accountSlice.reducer;
export const { signedIn, sessionEnded, signedOut } = accountSlice.actions;
export const { selectAccountUser, selectIsSignedIn } = accountSlice.selectors;

export const accountStorage = defineStorage({
  version: 1,
  schema: z.object({
    user: z.object({ id: z.string(), email: z.string().nullable() }).nullable(),
    method: z.enum(['apple', 'google', 'code']).optional(),
    isSignedIn: z.boolean(),
  }),
  save: (state: AccountState) => state,
  restore: stored => stored,
});
