import { foregroundChanged } from '@features/device';
import { selectPosition } from '@features/location';
import { createFakeServices } from '../../../test/app/fakeServices';
import { launchApp } from '../../../test/app/launchApp';
import { makeRestaurant } from '../../../test/support/restaurants';
import {
  cityChosen,
  cityOfferDeclined,
  refreshCities,
  selectCities,
  selectCity,
  selectCityListStatus,
  selectCurrentCityId,
  selectOfferedCity,
} from '.';

const osaka = { lat: 34.7025, lng: 135.4959 };
const paris = { lat: 48.8566, lng: 2.3522 };

it.each([
  ['inside a covered city', osaka, 'osaka'],
  ['abroad', paris, 'tokyo'],
  ['with location denied', 'denied', 'tokyo'],
])('a first launch %s opens the right city', (_, position, cityId) => {
  const { store } = launchApp(createFakeServices({ position }));
  expect(selectCurrentCityId(store.getState())).toBe(cityId);
  expect(selectOfferedCity(store.getState())).toBeUndefined();
});

it('finds a user in the suburbs once the published bounds arrive', async () => {
  const suburb = { lat: 34.8134, lng: 135.4582 };
  const restaurants = [makeRestaurant({ cityId: 'osaka', ...suburb })];
  const { store } = launchApp(
    createFakeServices({ position: suburb, restaurants }),
  );
  await store.dispatch(refreshCities());
  expect(selectCurrentCityId(store.getState())).toBe('osaka');
});

it('lets a choice stand when the position arrives after it', () => {
  const services = createFakeServices({ position: null });
  const { store } = launchApp(services);
  store.dispatch(cityChosen('sapporo'));
  services.location.report(osaka);

  expect(selectCurrentCityId(store.getState())).toBe('sapporo');
  expect(selectOfferedCity(store.getState())).toBeUndefined();
});

it('offers the city of a later launch, without switching to it', () => {
  const services = createFakeServices({ position: osaka });
  launchApp(services).store.dispatch(cityChosen('sapporo'));

  const { store } = launchApp(services);
  expect(selectCurrentCityId(store.getState())).toBe('sapporo');
  expect(selectOfferedCity(store.getState()).id).toBe('osaka');

  store.dispatch(cityOfferDeclined());
  expect(selectOfferedCity(store.getState())).toBeUndefined();
});

it('after hours in a pocket, forgets the old position and offers the new city', () => {
  const services = createFakeServices({
    position: { lat: 35.68, lng: 139.76 },
  });
  const { store } = launchApp(services);
  store.dispatch(foregroundChanged(false));
  services.clock.advance(3 * 3_600_000);
  services.location.report('unavailable');
  store.dispatch(foregroundChanged(true));
  expect(selectPosition(store.getState())).toBeNull();

  services.location.report(osaka);
  expect(selectOfferedCity(store.getState()).id).toBe('osaka');
});

it('lists all 78 cities on a first launch with no connection', () => {
  const { store } = launchApp(createFakeServices({ connection: 'offline' }));
  expect(selectCities(store.getState())).toHaveLength(78);
});

it('keeps the known list when an answer is not a city list', async () => {
  const services = createFakeServices({ restaurants: [makeRestaurant()] });
  const { store } = launchApp(services);
  await store.dispatch(refreshCities());
  services.catalogApi.listCities = async () => ({ login: 'required' });
  await store.dispatch(refreshCities());

  expect(selectCityListStatus(store.getState())).toBe('failed');
  expect(selectCity(store.getState(), 'tokyo').restaurantCount).toBe(1);
});
