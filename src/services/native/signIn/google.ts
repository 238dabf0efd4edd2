import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { ProviderAdapter } from './ProviderAdapter';

export const google: ProviderAdapter = {
  isSetUp: ({ googleWebClientId, googleIosClientId }) =>
    Boolean(googleWebClientId && (Platform.OS !== 'ios' || googleIosClientId)),

  async signIn({ googleWebClientId, googleIosClientId }) {
    GoogleSignin.configure({
      webClientId: googleWebClientId,
      iosClientId: googleIosClientId,
    });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    // Our own session takes over. Were Google's kept, the next sign-in would offer no choice of account.
    await GoogleSignin.signOut().catch(() => {});
    if (!response.data.idToken) {
      throw new Error('Google gave no identity token');
    }
    return { identityToken: response.data.idToken };
  },
};
