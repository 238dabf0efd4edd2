import { DeviceEventEmitter, NativeModules } from 'react-native';

const network = (type, isConnectionExpensive) => ({
  type,
  isConnected: true,
  details: { isConnectionExpensive },
});
NativeModules.RNCNetInfo = {
  getCurrentState: async () => network('wifi', false),
  configure() {},
  addListener() {},
  removeListeners() {},
};
const { createConnection } = require('./connection');

const switchTo = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

let heard;
let stop;
beforeEach(async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  heard = [];
  stop = createConnection().watch(state => heard.push(state));
  await new Promise(setImmediate);
});
afterEach(() => stop());

test('reports the present state without calling Google', () => {
  expect(heard.at(-1)).toBe('unmetered');
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['mobile data', 'metered', network('cellular', true)],
  ['a hotspot', 'metered', network('wifi', true)],
  ['airplane mode', 'offline', { type: 'none', isConnected: false }],
  ['an unknown network', 'metered', { type: 'unknown', isConnected: false }],
])('%s is %s', (_, expected, state) => {
  switchTo(state);
  expect(heard.at(-1)).toBe(expected);
});

test('is silent once stopped', () => {
  stop();
  switchTo({ type: 'none', isConnected: false });
  expect(heard).not.toContain('offline');
});
