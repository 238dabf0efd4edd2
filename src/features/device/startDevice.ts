import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Runtime } from '@app/store';
import { stopAll } from '@utils/stopAll';
import {
  clockTicked,
  connectionChanged,
  foregroundChanged,
  phoneLanguageRead,
} from './deviceSlice';

export function startDevice({ store, services }: Runtime) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    const now = services.clock.now();
    clearTimeout(timer);
    timer = setTimeout(
      tick,
      millisecondsInMinute - (now % millisecondsInMinute),
    );
    store.dispatch(clockTicked(now));
  }

  function catchUp() {
    tick();
    store.dispatch(phoneLanguageRead(services.phone.language()));
  }

  catchUp();
  const appState = AppState.addEventListener('change', state => {
    // iOS is merely "inactive" under its own permission prompt.
    const isInForeground = state !== 'background';
    if (isInForeground) {
      catchUp();
    }
    store.dispatch(foregroundChanged(isInForeground));
  });

  return stopAll(
    services.connection.watch(state =>
      store.dispatch(connectionChanged(state)),
    ),
    () => appState.remove(),
    () => clearTimeout(timer),
  );
}
