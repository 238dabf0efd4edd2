import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

// The library's own JavaScript runs here, over a native module that answers as its source does.
const native = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNCGeolocation = native;
const { nativeLocation } = require('./location');

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const [DENIED, NO_SIGNAL, TIMEOUT] = [1, 2, 3].map(code => ({
  code,
  PERMISSION_DENIED: 1,
}));

const fixAt = latitude => ({ coords: { latitude, longitude: 135 } });
const moveTo = latitude =>
  DeviceEventEmitter.emit('geolocationDidChange', fixAt(latitude));

function firstFix() {
  const [options, succeed, fail] = native.getCurrentPosition.mock.lastCall;
  return { options, succeed, fail };
}

let stop;
async function watch(mayPrompt = true) {
  const heard = [];
  const hear = outcome => heard.push(outcome);
  stop = nativeLocation.watch(hear, hear, { mayPrompt });
  await new Promise(setImmediate);
  return heard;
}

afterEach(() => {
  stop();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on iOS', () => {
  test.each([true, false])('mayPrompt %s', async mayPrompt => {
    await watch(mayPrompt);
    expect(native.setConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: !mayPrompt,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  test('gives a first fix, then follows the user', async () => {
    const heard = await watch();
    firstFix().succeed(fixAt(34));
    moveTo(35);
    expect(heard).toEqual([
      { lat: 34, lng: 135 },
      { lat: 35, lng: 135 },
    ]);
  });

  test('asks for the first fix before the watch, which it would end', async () => {
    await watch();
    expect(native.getCurrentPosition.mock.invocationCallOrder[0]).toBeLessThan(
      native.startObserving.mock.invocationCallOrder[0],
    );
  });

  test('reports an earlier refusal, of which the watch says nothing', async () => {
    const heard = await watch();
    firstFix().fail(DENIED);
    expect(heard).toEqual(['denied']);
  });

  test('gives up in seconds, not ten minutes, and still takes a late fix', async () => {
    const heard = await watch();
    expect(firstFix().options.timeout).toBeLessThanOrEqual(20_000);
    firstFix().fail(TIMEOUT);
    moveTo(35);
    expect(heard).toEqual(['unavailable', { lat: 35, lng: 135 }]);
  });

  test('after a fix, only a refusal is news', async () => {
    const heard = await watch();
    moveTo(35);
    firstFix().succeed(fixAt(34));
    DeviceEventEmitter.emit('geolocationError', NO_SIGNAL);
    DeviceEventEmitter.emit('geolocationError', DENIED);
    expect(heard).toEqual([{ lat: 35, lng: 135 }, 'denied']);
  });

  test('is silent once stopped, and a second stop spares the next watch', async () => {
    const heard = await watch();
    const stopFirst = stop;
    stopFirst();
    expect(native.stopObserving).toHaveBeenCalled();
    firstFix().fail(TIMEOUT);
    firstFix().succeed(fixAt(34));

    const heardNext = await watch();
    stopFirst();
    moveTo(35);
    expect(heard).toEqual([]);
    expect(heardNext).toHaveLength(1);
  });
});

describe('on Android', () => {
  function permit({ already = [], whenAsked = [] }) {
    let granted = already;
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async name => granted.includes(name));
    return jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async () => (granted = await whenAsked));
  }
  const usesGps = () =>
    native.startObserving.mock.lastCall[0].enableHighAccuracy;

  test('asks for both permissions at once, then follows by GPS', async () => {
    const prompt = permit({ whenAsked: [FINE, COARSE] });
    await watch();
    expect(prompt.mock.calls).toEqual([[[FINE, COARSE]]]);
    expect(native.setConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: true,
    });
    expect(usesGps()).toBe(true);
  });

  test('with approximate permission, keeps off GPS and does not ask again', async () => {
    const prompt = permit({ already: [COARSE] });
    await watch();
    expect(prompt).not.toHaveBeenCalled();
    expect(firstFix().options.enableHighAccuracy).toBe(false);
    expect(usesGps()).toBe(false);
  });

  test.each([true, false])('no permission, mayPrompt %s', async mayPrompt => {
    const prompt = permit({});
    expect(await watch(mayPrompt)).toEqual(['denied']);
    expect(prompt).toHaveBeenCalledTimes(Number(mayPrompt));
    expect(native.startObserving).not.toHaveBeenCalled();
  });

  test('a prompt that cannot be shown still gets an answer', async () => {
    permit({}).mockRejectedValue(new Error('Not attached to an Activity'));
    expect(await watch()).toEqual(['denied']);
  });

  test('starts nothing when stopped under the prompt', async () => {
    let allow;
    permit({ whenAsked: new Promise(resolve => (allow = resolve)) });
    await watch();
    stop();
    allow([FINE, COARSE]);
    await new Promise(setImmediate);
    expect(native.startObserving).not.toHaveBeenCalled();
  });
});
