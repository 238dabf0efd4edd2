import { Platform } from 'react-native';
import { createAccountApi } from '../api/accountApi';
import { createCatalogApi } from '../api/catalogApi';
import { createHttpClient } from '../api/httpClient';
import type { Services } from '../Services';
import { readBuildSettings } from './buildSettings';
import { createConnection } from './connection';
import { nativeFiles } from './files';
import { createKeyValueStore } from './keyValueStore';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { createMapView } from './map';
import NativeGradient from './NativeGradient';
import { createPhone } from './phone';
import { nativeSecretStore } from './secretStore';
import { createSocialSignIn } from './signIn';
import NativeAppleButton from './signIn/NativeAppleButton';

export function createNativeServices(): Services {
  const settings = readBuildSettings();
  const http = createHttpClient(settings.apiUrl);
  return {
    catalogApi: createCatalogApi(http),
    accountApi: createAccountApi(http),
    keyValueStore: createKeyValueStore(),
    secretStore: nativeSecretStore,
    files: nativeFiles,
    location: nativeLocation,
    connection: createConnection(),
    clock: Date,
    links: nativeLinks,
    socialSignIn: createSocialSignIn(settings),
    phone: createPhone(),
    views: {
      AppleButton: Platform.select({ ios: NativeAppleButton }),
      Gradient: NativeGradient,
      MapView: createMapView(settings.mapboxToken),
    },
  };
}
