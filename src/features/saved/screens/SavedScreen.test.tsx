import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { launch } from '@app/launch';
import { signInWithCode } from '@features/account';
import { savePlace } from '@features/sync';
import { createFakeServices } from '../../../../test/app/fakeServices';
import { renderApp } from '../../../../test/app/renderApp';
import { makeRestaurant } from '../../../../test/support/restaurants';

const EMAIL = 'aiko@example.com';

const near = makeRestaurant({ nameEn: 'Near', priceYen: 500 });
const far = makeRestaurant({ nameEn: 'Far', lat: near.lat + 0.01 });
const inOsaka = makeRestaurant({
  nameEn: 'Namba',
  cityId: 'osaka',
  priceYen: 650,
});

const row = place =>
  screen.getByRole('button', { name: new RegExp(`^${place.nameEn},`) });
const rowNames = () =>
  screen
    .queryAllByRole('button', { name: /^Unsave / })
    .map(heart => heart.props.accessibilityLabel.slice(7));

function phoneWithSaves(saves, { version = 1, ...phone } = {}) {
  const services = createFakeServices({
    restaurants: [near, far, inOsaka],
    ...phone,
  });
  const { store, stop } = launch(services);
  saves.forEach(place => store.dispatch(savePlace(place, version)));
  stop();
  return services;
}

async function openSaved(services) {
  await renderApp(services);
  for (const name of ['List', 'Saved']) {
    await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
  }
}

beforeEach(() => jest.useFakeTimers());

test('a loaded city gives today’s price and hours, and another what was kept', async () => {
  const services = phoneWithSaves([inOsaka, far, near]);
  services.catalogApi.publish('tokyo', [{ ...near, priceYen: 550 }, far]);
  await openSaved(services);

  expect(rowNames()).toEqual(['Near', 'Far', 'Namba']);
  expect(row(near)).toHaveTextContent(/¥550.*Open until 22:00/);
  expect(row(far)).toHaveTextContent(/1\.11 km/);
  expect(row(inOsaka)).toHaveTextContent(/¥650.*Osaka · 40\d\.\d\d km$/);
  expect(
    screen.getByText('3 places · distances from central Tokyo'),
  ).toBeVisible();
  expect(services.catalogApi.requests).not.toContain('restaurants of osaka');
});

test('a place that a later version lacks is no longer listed, and can be removed', async () => {
  const services = phoneWithSaves([near]);
  services.catalogApi.publish('tokyo', [far]);
  await openSaved(services);
  expect(row(near)).toHaveTextContent(/No longer listed/);

  fireEvent.press(screen.getByRole('button', { name: 'Unsave Near' }));
  expect(
    screen.getByText('Tap the heart on a restaurant to save it.'),
  ).toBeVisible();
});

test('a place that only an earlier version lacks is not called delisted', async () => {
  await openSaved(phoneWithSaves([near], { version: 2, restaurants: [far] }));

  expect(row(near)).not.toHaveTextContent(/No longer listed/);
});

test('a screen reader’s action removes a place, and Undo restores it', async () => {
  await openSaved(phoneWithSaves([near, far]));
  fireEvent(row(near), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  expect(rowNames()).toEqual(['Far']);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(rowNames().sort()).toEqual(['Far', 'Near']);
});

test('pulling down, even an empty list, fetches another phone’s saves', async () => {
  const services = phoneWithSaves([]);
  const { server } = services.accountApi;
  const { store, stop } = launch(services);
  server.codes.set(EMAIL, '123456');
  await store.dispatch(signInWithCode(EMAIL, '123456'));
  stop();
  await openSaved(services);

  for (const place of [near, far]) {
    server
      .accountOf(EMAIL)
      .changeSave(place.id, { saved: true, at: '2027-01-07T03:00:00.000Z' });
    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
    );
    expect(row(place)).toBeVisible();
  }
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
