import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { BuildSettings } from '../buildSettings';
import type { ProviderAdapter } from './ProviderAdapter';

// On both systems the library makes the nonce, sends Apple its hash and returns the raw one.

const askOnIos = () =>
  appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
  });

async function askOnAndroid(settings: BuildSettings) {
  // Each time, because the nonce is made here.
  appleAuthAndroid.configure({
    clientId: settings.appleServicesId,
    redirectUri: settings.appleReturnUrl,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  const { id_token, nonce, code } = await appleAuthAndroid.signIn();
  return { identityToken: id_token, nonce, authorizationCode: code };
}

// iOS says so in the code, Android in the message.
const isCancelled = (error: unknown) =>
  error instanceof Error &&
  (Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED);

export const apple: ProviderAdapter = {
  isSetUp: ({ appleServicesId, appleReturnUrl }) =>
    Platform.OS === 'ios' || Boolean(appleServicesId && appleReturnUrl),

  async signIn(settings) {
    try {
      const { identityToken, nonce, authorizationCode } =
        Platform.OS === 'ios' ? await askOnIos() : await askOnAndroid(settings);
      if (!identityToken) {
        throw new Error('Apple gave no identity token');
      }
      return {
        identityToken,
        nonce,
        authorizationCode: authorizationCode || undefined,
        ...(Platform.OS === 'android' && {
          redirectUri: settings.appleReturnUrl,
        }),
      };
    } catch (error) {
      if (isCancelled(error)) {
        return null;
      }
      throw error;
    }
  },
};
