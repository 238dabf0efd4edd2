import { NativeModules, Platform } from 'react-native';

// The libraries' own JavaScript runs here, over native modules that answer as their source does.
const appleOnIos = {
  isSupported: true,
  performRequest: jest.fn(),
  addListener() {},
  removeListeners() {},
};
const appleOnAndroid = {
  E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  Scope: { EMAIL: 'EMAIL' },
  configure: jest.fn(),
  signIn: jest.fn(),
};
const google = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '-5' }),
  configure: jest.fn(),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
Object.assign(NativeModules, {
  RNAppleAuthModule: appleOnIos,
  RNAppleAuthModuleAndroid: appleOnAndroid,
  RNGoogleSignin: google,
});
const { createSocialSignIn } = require('.');

const settings = {
  googleWebClientId: 'web-id',
  googleIosClientId: 'ios-id',
  appleServicesId: 'services-id',
  appleReturnUrl: 'https://api.test/apple',
};
const { signIn } = createSocialSignIn(settings);
const runOn = system => jest.replaceProperty(Platform, 'OS', system);
const nativeError = (code, message = 'Failed') =>
  Object.assign(new Error(message), { code });

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['ios', 'appleServicesId', ['apple', 'google']],
  ['ios', 'googleIosClientId', ['apple']],
  ['android', 'googleIosClientId', ['apple', 'google']],
  ['android', 'googleWebClientId', ['apple']],
  ['android', 'appleReturnUrl', ['google']],
])('%s without %s offers %j', (system, blank, providers) => {
  runOn(system);
  expect(createSocialSignIn({ ...settings, [blank]: '' }).providers).toEqual(
    providers,
  );
});

describe('Apple', () => {
  const credential = {
    identityToken: 'jwt',
    nonce: 'raw',
    authorizationCode: 'code',
  };

  test('on iOS, asks only for the address and passes on the raw nonce', async () => {
    appleOnIos.performRequest.mockResolvedValue({ ...credential, user: 'id' });
    expect(await signIn('apple')).toEqual(credential);
    expect(appleOnIos.performRequest).toHaveBeenCalledWith({
      nonceEnabled: true,
      requestedOperation: 1,
      requestedScopes: [0],
    });
  });

  test('on Android, configures each attempt so that its nonce is new', async () => {
    runOn('android');
    appleOnAndroid.signIn.mockResolvedValue({
      id_token: 'jwt',
      nonce: 'raw',
      code: 'code',
    });
    await signIn('apple');
    expect(await signIn('apple')).toEqual({
      ...credential,
      redirectUri: settings.appleReturnUrl,
    });
    expect(appleOnAndroid.configure).toHaveBeenNthCalledWith(2, {
      clientId: 'services-id',
      redirectUri: 'https://api.test/apple',
      scope: 'EMAIL',
    });
  });

  test.each([
    ['ios', appleOnIos.performRequest, nativeError('1001')],
    [
      'android',
      appleOnAndroid.signIn,
      nativeError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR'),
    ],
  ])('on %s, tells a cancel from a failure', async (system, ask, cancel) => {
    runOn(system);
    ask.mockRejectedValue(cancel);
    expect(await signIn('apple')).toBeNull();
    ask.mockRejectedValue(nativeError('1004'));
    await expect(signIn('apple')).rejects.toThrow('Failed');
    ask.mockResolvedValue({ identityToken: null, id_token: '' });
    await expect(signIn('apple')).rejects.toThrow('no identity token');
  });
});

describe('Google', () => {
  test('passes on the token alone, and keeps no Google session', async () => {
    google.signIn.mockResolvedValue({ idToken: 'jwt', user: { name: 'Aoi' } });
    google.signOut.mockRejectedValue(nativeError('8'));
    expect(await signIn('google')).toEqual({ identityToken: 'jwt' });
    expect(google.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
    });
    expect(google.signOut).toHaveBeenCalled();
  });

  test('tells a cancel from a failure', async () => {
    google.signIn.mockRejectedValue(nativeError('-5'));
    expect(await signIn('google')).toBeNull();
    google.signIn.mockResolvedValue({ idToken: null });
    await expect(signIn('google')).rejects.toThrow('no identity token');
  });

  test('fails on an Android phone without Play services', async () => {
    runOn('android');
    google.playServicesAvailable.mockRejectedValue(
      nativeError('PLAY_SERVICES_NOT_AVAILABLE'),
    );
    await expect(signIn('google')).rejects.toThrow('Failed');
    expect(google.signIn).not.toHaveBeenCalled();
  });
});
