import { createAccountApi } from '@services/api/accountApi';
import { createCatalogApi } from '@services/api/catalogApi';
import { createHttpClient } from '@services/api/httpClient';
import type { Services } from '@services/Services';
import MapLibreView from '../map/MapLibreView.tsx';
import CssGradient from '../views/CssGradient.tsx';
import ScreenLayout from '../views/ScreenLayout.tsx';
import { browserConnection } from './browserConnection.ts';
import { createBrowserFiles } from './browserFiles.ts';
import { browserLinks } from './browserLinks.ts';
import { browserLocation } from './browserLocation.ts';
import { browserClock, browserPhone } from './browserPhone.ts';
import { browserKeyValueStore, browserSecretStore } from './browserStorage.ts';
import { testSignIn } from './testSignIn.tsx';

/** The real API clients, and a stand-in for all that only a phone has. */
export function createBrowserServices(apiUrl: string): Services {
  const http = createHttpClient(apiUrl);
  return {
    catalogApi: createCatalogApi(http),
    accountApi: createAccountApi(http),
    keyValueStore: browserKeyValueStore,
    secretStore: browserSecretStore,
    files: createBrowserFiles(),
    location: browserLocation,
    connection: browserConnection,
    clock: browserClock,
    links: browserLinks,
    socialSignIn: testSignIn,
    phone: browserPhone,
    views: {
      Gradient: CssGradient,
      MapView: MapLibreView,
      // The web stack hides a covered screen with display: none, which makes
      // a FlashList on it mount hundreds of rows and lose its place.
      stackOptions: { presentation: 'transparentModal' },
      screenLayout: props => <ScreenLayout {...props} />,
    },
  };
}
