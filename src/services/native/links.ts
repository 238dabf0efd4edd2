import { Linking, Share } from 'react-native';
import type { Links } from '../device';

export const nativeLinks: Links = {
  // No `canOpenURL` first: Android says no for any app that the manifest does not list.
  open: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async share(message) {
    await Share.share({ message });
  },
};
