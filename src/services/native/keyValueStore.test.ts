import { NativeModules } from 'react-native';

// Under Jest the library keeps its values in memory, but still loads Nitro.
NativeModules.NitroModules = {
  install() {
    const { version } = require('react-native-nitro-modules/package.json');
    global.NitroModulesProxy = { version };
  },
};
const { createKeyValueStore } = require('./keyValueStore');

test('keeps text until it is removed', () => {
  const store = createKeyValueStore();
  expect(store.get('city')).toBeUndefined();
  store.set('city', '福岡');
  expect(store.get('city')).toBe('福岡');
  store.remove('city');
  expect(store.get('city')).toBeUndefined();
});
