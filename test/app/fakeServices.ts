import { randomUUID } from 'node:crypto';
import type { Language, LatLng, Restaurant } from '@cheap-eats/domain';
import { View } from 'react-native';
import type { ConnectionState, LocationFault } from '@services/device';
import {
  createFakeClock,
  createFakeConnection,
  createFakeLocation,
  createMemoryKeyValueStore,
  createMemorySecretStore,
} from './fakes/fakeDevice.ts';
import {
  createMemoryAccountApi,
  createMemoryAccountServer,
} from './fakes/memoryAccountApi.ts';
import { createMemoryCatalogApi } from './fakes/memoryCatalogApi.ts';
import { createMemoryFiles } from './fakes/memoryFiles.ts';

interface FakePhone {
  restaurants?: Restaurant[];
  position?: LatLng | LocationFault | null;
  connection?: ConnectionState;
  now?: string;
  language?: Language;
}

/** An Android phone with location denied, at noon on a Thursday in Japan. */
export function createFakeServices({
  restaurants = [],
  position = 'denied',
  connection: connectionState = 'unmetered',
  now = '2027-01-07T12:00:00+09:00',
  language = 'en',
}: FakePhone = {}) {
  const clock = createFakeClock(now);
  const connection = createFakeConnection(connectionState);
  const catalogApi = createMemoryCatalogApi(connection.isOffline);
  for (const cityId of new Set(restaurants.map(place => place.cityId))) {
    catalogApi.publish(
      cityId,
      restaurants.filter(place => place.cityId === cityId),
    );
  }
  const accountServer = createMemoryAccountServer(clock.now);
  accountServer.addPlaces(restaurants);
  return {
    catalogApi,
    accountApi: createMemoryAccountApi(accountServer),
    keyValueStore: createMemoryKeyValueStore(),
    secretStore: createMemorySecretStore(),
    files: createMemoryFiles(),
    location: createFakeLocation(position),
    connection,
    clock,
    links: {
      open: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      share: jest.fn().mockResolvedValue(undefined),
    },
    socialSignIn: { providers: [], signIn: jest.fn().mockResolvedValue(null) },
    phone: {
      system: 'android',
      systemVersion: '15',
      language: () => language,
      randomUuid: () => randomUUID(),
    },
    views: { Gradient: View, MapView: null },
  };
}
