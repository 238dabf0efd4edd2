import type { Runtime } from '@app/store';
import { selectIsInForeground } from '@features/device';
import { preferencesChanged, selectPreferences } from '@features/preferences';
import type { Unsubscribe } from '@services/device';
import { stopAll } from '@utils/stopAll';
import {
  positionFailed,
  positionFound,
  selectRequestCount,
} from './locationSlice';

/** Follows the position in the foreground. Only the first launch and "locate me" may prompt. */
export function startLocation({ store, services, watch }: Runtime) {
  let stopWatching: Unsubscribe | undefined;

  function stop() {
    stopWatching?.();
    stopWatching = undefined;
  }

  function follow(mayPrompt: boolean) {
    stop();
    stopWatching = services.location.watch(
      position => store.dispatch(positionFound(position)),
      fault => store.dispatch(positionFailed(fault)),
      { mayPrompt },
    );
  }

  follow(!selectPreferences(store.getState()).hasAskedForLocation);
  store.dispatch(preferencesChanged({ hasAskedForLocation: true }));

  return stopAll(
    watch(selectIsInForeground, isBack => (isBack ? follow(false) : stop())),
    watch(selectRequestCount, () => follow(true)),
    stop,
  );
}
