import type { KeyValueStore, SecretStore } from '@services/device';

const APP_PREFIX = 'app.';
const SECRET_KEY = 'keychain';

export const browserKeyValueStore: KeyValueStore = {
  get: key => localStorage.getItem(APP_PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(APP_PREFIX + key, value),
  remove: key => localStorage.removeItem(APP_PREFIX + key),
};

export const browserSecretStore: SecretStore = {
  read: async () => localStorage.getItem(SECRET_KEY),
  write: async secret => localStorage.setItem(SECRET_KEY, secret),
  clear: async () => localStorage.removeItem(SECRET_KEY),
};
