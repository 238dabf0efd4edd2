import { cityChosen } from '@features/cities';
import { selectIsStorageFailing } from '@features/device';
import { filtersChanged } from '@features/filters';
import { originChosen } from '@features/places';
import { createFakeServices } from '../../../test/app/fakeServices';
import { launchApp } from '../../../test/app/launchApp';
import released from '../../../test/released/1.0.0/phoneStorage.json';
import { createAppStore } from '.';
import { storages } from './slices';

const store = services => launchApp(services).store;

it('keeps the filters and the city across a restart, each under a version', () => {
  const services = createFakeServices();
  const before = store(services);
  before.dispatch(filtersChanged({ maxPrice: 500, categories: ['ramen'] }));
  before.dispatch(cityChosen('kyoto'));

  expect(store(services).getState()).toMatchObject({
    filters: { maxPrice: 500, categories: ['ramen'] },
    cities: { chosenCityId: 'kyoto' },
  });
  for (const text of services.keyValueStore.entries.values()) {
    expect(JSON.parse(text).version).toBe(1);
  }
});

it.each(Object.entries(released))(
  'opens the %s that 1.0.0 stored, whole',
  (name, stored) => {
    const services = createFakeServices();
    services.keyValueStore.set(name, JSON.stringify(stored));
    const state = createAppStore(services).getState();
    expect(storages[name].save(state[name])).toEqual(stored.data);
  },
);

it.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":{"maxPrice":"cheap"}}'],
  ['from a newer release', '{"version":2,"data":{}}'],
])('sets aside a slice that is %s, and restores the others', (_, text) => {
  const services = createFakeServices();
  store(services).dispatch(cityChosen('kyoto'));
  services.keyValueStore.set('filters', text);

  const after = store(services);
  after.dispatch(filtersChanged({ sort: 'cheapest' }));

  expect(after.getState().filters.maxPrice).toBe(1000);
  expect(after.getState().cities.chosenCityId).toBe('kyoto');
  expect(services.keyValueStore.get('filters.unreadable')).toBe(text);
});

it('reports a failed write, and makes up for it once storage works', () => {
  const services = createFakeServices();
  const app = store(services);
  const set = jest
    .spyOn(services.keyValueStore, 'set')
    .mockImplementation(() => {
      throw new Error('No space left on device');
    });
  app.dispatch(filtersChanged({ maxPrice: 800 }));
  expect(selectIsStorageFailing(app.getState())).toBe(true);

  set.mockRestore();
  app.dispatch(cityChosen('osaka'));
  expect(selectIsStorageFailing(app.getState())).toBe(false);
  expect(store(services).getState().filters.maxPrice).toBe(800);
});

it('stores neither the position nor a chosen point', () => {
  const services = createFakeServices({
    position: { lat: 35.681987, lng: 139.767654 },
  });
  store(services).dispatch(originChosen({ lat: 35.691357, lng: 139.702468 }));

  const stored = [...services.keyValueStore.entries.values()].join();
  expect(stored).toContain('"chosenCityId":"tokyo"');
  expect(stored).not.toMatch(/681987|767654|691357|702468/);
});
