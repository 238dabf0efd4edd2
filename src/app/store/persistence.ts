import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { KeyValueStore } from '@services/device';
import type { SliceStorage } from '@utils/sliceStorage';

export type Storages<State> = {
  [Name in keyof State]?: SliceStorage<State[Name]>;
};

/** Reads each slice on its own, so that a damaged one takes no other with it. */
export function restoreSlices<State>(
  storages: Storages<State>,
  keyValueStore: KeyValueStore,
): Partial<State> {
  const state: Partial<State> = {};
  for (const name in storages) {
    const storage = storages[name];
    const text = keyValueStore.get(name);
    if (!storage || text === undefined) {
      continue;
    }
    try {
      const envelope = z
        .object({ version: z.literal(storage.version), data: z.unknown() })
        .parse(JSON.parse(text));
      state[name] = storage.restore(envelope.data);
    } catch {
      // Set aside rather than overwritten, so that a later release can recover it.
      keyValueStore.set(`${name}.unreadable`, text);
    }
  }
  return state;
}

/**
 * Returns a function that writes what has changed, at once and in order:
 * callers rely on a dispatch being stored before their next step. A write that
 * throws is tried again on the next call.
 */
export function createSliceWriter<State>(
  storages: Storages<State>,
  keyValueStore: KeyValueStore,
  initialState: State,
) {
  const written = { ...initialState };
  return (state: State) => {
    for (const name in storages) {
      const storage = storages[name];
      if (!storage || state[name] === written[name]) {
        continue;
      }
      const data = storage.save(state[name]);
      if (!shallowEqual(data, storage.save(written[name]))) {
        const { version } = storage;
        keyValueStore.set(name, JSON.stringify({ version, data }));
      }
      written[name] = state[name];
    }
  };
}
