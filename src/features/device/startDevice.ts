import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Runtime } from '@app/store';
import { stopAll } from '@utils/stopAll';
import {
  clockTicked,
  connectionChanged,
  foregroundChanged,
  phoneLanguageRead,
  resumedAfterLongPause,
  selectIsInForeground,
} from './deviceSlice';

const LONG_PAUSE_MS = 30 * millisecondsInMinute;

export function startDevice({ store, services, watch }: Runtime) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastSwitchAt = services.clock.now();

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

  function noticeLongPause(isBack: boolean) {
    const now = services.clock.now();
    if (isBack && now - lastSwitchAt > LONG_PAUSE_MS) {
      store.dispatch(resumedAfterLongPause());
    }
    lastSwitchAt = now;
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
    watch(selectIsInForeground, noticeLongPause),
    () => appState.remove(),
    () => clearTimeout(timer),
  );
}
