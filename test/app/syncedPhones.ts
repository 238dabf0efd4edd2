import type { MealFields } from '@cheap-eats/domain';
import { launch } from '@app/launch';
import type { RootState } from '@app/store';
import { selectAccountUser, signInWithCode, signOut } from '@features/account';
import {
  addMeal,
  refreshRequested,
  removeSave,
  savePlace,
  selectMeals,
  selectSaves,
  selectSyncStatus,
} from '@features/sync';
import { makeRestaurant } from '../support/restaurants.ts';
import {
  createMemoryAccountApi,
  createMemoryAccountServer,
} from './fakes/memoryAccountApi.ts';
import { createFakeServices } from './fakeServices.ts';

const AIKO = 'aiko@example.com';
export const BEN = 'ben@example.com';

export const places = {
  ramen: makeRestaurant({ id: 'ramen', nameEn: 'Ramen Ichi' }),
  curry: makeRestaurant({ id: 'curry', nameEn: 'Curry Ni' }),
  udon: makeRestaurant({ id: 'udon', nameEn: 'Udon San', cityId: 'osaka' }),
};
type PlaceId = keyof typeof places;

export const lunch = { eatenOn: '2027-01-07', pricePaidYen: 780, note: '' };

/** Lets time pass, and with it every request and retry that is due. */
export const pass = (milliseconds = 1) =>
  jest.advanceTimersByTimeAsync(milliseconds);

type Server = ReturnType<typeof createMemoryAccountServer>;

/** The real store and sender, with no screens. Each step waits for what it sets off. */
function openPhone(server: Server) {
  const clock = { skew: 0, now: () => Date.now() + clock.skew };
  const accountApi = createMemoryAccountApi(server);
  const services = { ...createFakeServices(), clock, accountApi };
  let app = launch(services);

  const select = <Value>(selector: (state: RootState) => Value) =>
    selector(app.store.getState());
  async function act(action: unknown) {
    app.store.dispatch(action);
    await pass();
  }
  async function connect(isOnline: boolean) {
    services.connection.set(isOnline ? 'unmetered' : 'offline');
    await pass();
  }

  return {
    services,
    clock,
    line: accountApi.line,
    select,
    act,
    goOffline: () => connect(false),
    goOnline: () => connect(true),
    refresh: () => act(refreshRequested()),
    save: (id: PlaceId) => act(savePlace(places[id], 1)),
    remove: (id: PlaceId) => act(removeSave(id)),
    signOut: () => act(signOut(select(selectAccountUser)!)),
    saved: () => [...select(selectSaves).keys()].sort(),
    meals: () => select(selectMeals),
    status: () => select(selectSyncStatus),
    storedText: () => [...services.keyValueStore.entries.values()].join(),
    signIn(email = AIKO) {
      server.codes.set(email, '123456');
      return act(signInWithCode(email, '123456'));
    },
    /** Gives the new meal's id. */
    async log(fields: Partial<MealFields> = {}, placeId: PlaceId = 'ramen') {
      const known = new Set(select(selectMeals).map(meal => meal.id));
      app.store.dispatch(addMeal(places[placeId], { ...lunch, ...fields }));
      const added = select(selectMeals).find(meal => !known.has(meal.id))!;
      await pass();
      return added.id;
    },
    async restart() {
      app.stop();
      app = launch(services);
      await pass();
    },
  };
}

/** Two signed-out phones and their server, on Jest's clock at noon on 7 January 2027 in Japan. */
export function twoPhones() {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T12:00:00+09:00') });
  const server = createMemoryAccountServer();
  server.addPlaces(Object.values(places));
  const onServer = {
    saved: (email = AIKO) =>
      server
        .accountOf(email)
        .readSaved()
        .saves.map(save => save.restaurantId)
        .sort(),
    meals: (email = AIKO) => server.accountOf(email).listMeals(),
  };
  return { server, onServer, a: openPhone(server), b: openPhone(server) };
}

export async function twoSignedInPhones() {
  const world = twoPhones();
  await world.a.signIn();
  await world.b.signIn();
  return world;
}
