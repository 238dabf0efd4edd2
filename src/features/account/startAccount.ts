import type { Runtime } from '@app/store';
import { selectIsSignedIn } from './accountSlice';

/** Leaves no token behind, not even the one that iOS keeps through a reinstall. */
export function startAccount({ store, services, watch }: Runtime) {
  function dropUnusedToken(isSignedIn: boolean) {
    if (!isSignedIn) {
      // The next launch tries again.
      services.secretStore.clear().catch(() => {});
    }
  }

  dropUnusedToken(selectIsSignedIn(store.getState()));
  return watch(selectIsSignedIn, dropUnusedToken);
}
