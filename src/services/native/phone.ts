// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
import { LANGUAGES } from '@cheap-eats/domain';
import { Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { v4 } from 'uuid';
import type { Phone } from '../device';

export const createPhone = (): Phone => ({
  ...(Platform.OS === 'android'
    ? { system: 'android', systemVersion: Platform.constants.Release }
    : { system: 'ios', systemVersion: String(Platform.Version) }),
  language: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  randomUuid: () => v4(),
});
