import type { LatLng } from '@cheap-eats/domain';
import type {
  ConnectionState,
  LocationFault,
  LocationService,
} from '@services/device';

export function createMemoryKeyValueStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    get: (key: string) => entries.get(key),
    set(key: string, value: string) {
      entries.set(key, value);
    },
    remove(key: string) {
      entries.delete(key);
    },
  };
}

export function createMemorySecretStore() {
  let secret: string | null = null;
  return {
    read: async () => secret,
    async write(value: string) {
      secret = value;
    },
    async clear() {
      secret = null;
    },
  };
}

type Watcher = Parameters<LocationService['watch']>;
type Fix = LatLng | LocationFault;

/** With a fix of null it stays silent until `report` is called. */
export function createFakeLocation(fix: Fix | null) {
  const watchers = new Set<Watcher>();
  const tell = ([onPosition, onFault]: Watcher) => {
    if (typeof fix === 'string') {
      onFault(fix);
    } else if (fix) {
      onPosition(fix);
    }
  };
  return {
    watchers,
    watch(...watcher: Watcher) {
      watchers.add(watcher);
      tell(watcher);
      return () => watchers.delete(watcher);
    },
    report(next: Fix) {
      fix = next;
      watchers.forEach(tell);
    },
  };
}

export function createFakeConnection(state: ConnectionState) {
  const watchers = new Set<(state: ConnectionState) => void>();
  return {
    watch(onChange: (state: ConnectionState) => void) {
      watchers.add(onChange);
      onChange(state);
      return () => watchers.delete(onChange);
    },
    set(next: ConnectionState) {
      state = next;
      watchers.forEach(onChange => onChange(state));
    },
    isOffline: () => state === 'offline',
  };
}

export function createFakeClock(timestamp: string) {
  let now = Date.parse(timestamp);
  return {
    now: () => now,
    set(next: string) {
      now = Date.parse(next);
    },
    advance(milliseconds: number) {
      now += milliseconds;
    },
  };
}
