import { createAccountApi } from '../../src/services/api/accountApi.ts';
import { createHttpClient } from '../../src/services/api/httpClient.ts';
import { removeRestaurants } from '../../server/src/features/catalog/index.ts';
import { publishCatalog } from '../../server/src/features/publishing/index.ts';
import {
  createMemoryAccountApi,
  createMemoryAccountServer,
} from '../app/fakes/memoryAccountApi.ts';
import { makeRestaurant } from '../support/restaurants.ts';
import { startTestServer } from '../support/server.ts';

/** Noon on 7 January in Japan. */
export const NOW = '2027-01-07T03:00:00.000Z';

export const ramen = makeRestaurant({
  id: 'ramen',
  nameEn: 'Ramen Ichi',
  sample: true,
});
export const delisted = makeRestaurant({
  id: 'delisted',
  cityId: 'osaka',
  nameEn: 'Closed Down',
  sample: true,
});
const restaurants = [ramen, delisted];

function startStandIn() {
  const server = createMemoryAccountServer(() => Date.parse(NOW));
  server.addPlaces(restaurants);
  return {
    api: createMemoryAccountApi(server),
    codeFor: email => server.codes.get(email),
    credentialFor: (_provider, email) => ({ identityToken: email }),
    close() {},
  };
}

async function startReal() {
  const server = await startTestServer({ restaurants, now: NOW });
  const { db, dataDir, mail, issuer } = server;
  await publishCatalog({ db, dataDir, tileSource: null });
  await removeRestaurants(db, [delisted.id]);
  await publishCatalog({ db, dataDir, tileSource: null, allowDrop: true });
  return {
    api: createAccountApi(createHttpClient(server.url)),
    codeFor: email => mail.lastCodeFor(email),
    credentialFor: (provider, email) =>
      issuer.issueCredential(provider, { email }),
    close: server.close,
  };
}

export const backends = [
  { name: 'the in-memory stand-in', start: startStandIn },
  { name: 'the HTTP client and the server', start: startReal },
];
