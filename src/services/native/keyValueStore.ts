import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../device';

export function createKeyValueStore(): KeyValueStore {
  // Left to itself, MMKV answers one bad checksum by discarding everything.
  const mmkv = createMMKV({ id: 'app', recoveryStrategy: 'recover-on-error' });
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
  };
}
