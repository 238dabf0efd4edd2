export { deleteAccount, signInWithCode, signOut } from './accountActions';
export {
  accountReducer,
  accountStorage,
  selectAccountUser,
  selectIsSignedIn,
  signedIn,
  signedOut,
} from './accountSlice';
export { useAccountRequest } from './hooks/useAccountRequest';
export { openSession, SessionOver, type OpenSession } from './openSession';
export { default as SignInCodeScreen } from './screens/SignInCodeScreen';
export { default as SignInScreen } from './screens/SignInScreen';
export { startAccount } from './startAccount';
export { accountStrings } from './strings';
