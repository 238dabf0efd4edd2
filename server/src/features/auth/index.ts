export { accountRoutes } from './accountRoutes.ts';
export type { Providers } from './providers/providers.ts';
export { readProviders } from './providers/readProviders.ts';
export { requireSession, type SignedInOptions } from './requireSession.ts';
export {
  requireUserId,
  signedInQuery,
  withUserLock,
  type Caller,
} from './sessions.ts';
export { signInRoutes } from './signInRoutes.ts';
