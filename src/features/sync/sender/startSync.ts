import type { Runtime } from '@app/store';
import { selectIsSignedIn } from '@features/account';
import { selectIsInForeground, selectIsOnline } from '@features/device';
import { stopAll } from '@utils/stopAll';
import { selectChanges } from '../outbox/selectors';
import { createSender } from './createSender';
import { selectIsRefreshing } from './senderSlice';

export function startSync({ store, watch }: Runtime) {
  let sender = createSender(store);

  // A new sign-in inherits neither the last one's slow request nor its wait.
  function replaceSender() {
    sender.stop();
    sender = createSender(store);
    sender.sendAndPull();
  }

  function pullOnceTrue(isTrue: boolean) {
    if (isTrue) {
      sender.sendAndPull();
    }
  }

  sender.sendAndPull();
  return stopAll(
    watch(selectIsSignedIn, replaceSender),
    watch(selectChanges, () => sender.send()),
    watch(selectIsOnline, pullOnceTrue),
    watch(selectIsInForeground, pullOnceTrue),
    watch(selectIsRefreshing, pullOnceTrue),
    () => sender.stop(),
  );
}
