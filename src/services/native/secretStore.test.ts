import { NativeModules } from 'react-native';

const entries = new Map();
const native = {
  async setGenericPasswordForOptions(options, username, password) {
    entries.set(options.service, { username, password, options });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    entries.delete(service),
};
NativeModules.RNKeychainManager = native;
const { nativeSecretStore: store } = require('./secretStore');

afterEach(() => {
  entries.clear();
  jest.restoreAllMocks();
});

test('keeps a token until it is cleared', async () => {
  expect(await store.read()).toBeNull();
  await store.write('secret');
  expect(await store.read()).toBe('secret');
  await store.clear();
  expect(await store.read()).toBeNull();
});

test('the token stays on this phone and needs no fingerprint', async () => {
  await store.write('secret');
  const [{ options }] = entries.values();
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a token that cannot be decrypted counts as none', async () => {
  jest
    .spyOn(native, 'getGenericPasswordForOptions')
    .mockRejectedValue(new Error('Decryption failed'));
  expect(await store.read()).toBeNull();
});

test('a write that the library answers with false fails', async () => {
  jest.spyOn(native, 'setGenericPasswordForOptions').mockResolvedValue(false);
  await expect(store.write('secret')).rejects.toThrow('did not store');
});
