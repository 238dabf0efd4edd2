import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { launch } from '@app/launch';
import { savePlace } from '@features/sync';
import { ApiError } from '@services/api/ApiError';
import { createPackServer } from '../../../../test/app/fakes/publishedFiles';
import { createFakeServices } from '../../../../test/app/fakeServices';
import { settle } from '../../../../test/app/packs/packPhone';
import { renderApp } from '../../../../test/app/renderApp';
import { makeRestaurant } from '../../../../test/support/restaurants';

const place = makeRestaurant({ nameEn: 'Maruten Udon' });

let services;
let server;
beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  server = createPackServer(services);
});

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

async function openOfflineCities(query) {
  await renderApp(services);
  await press('Settings', 'tab');
  await press(/Offline cities/);
  fireEvent.changeText(screen.getByLabelText('Search cities'), query);
}

function saveThePlace() {
  const { store, stop } = launch(services);
  store.dispatch(savePlace(place, 1));
  stop();
}

async function expectThePlaceSaved() {
  screen.unmount();
  await renderApp(services);
  await press('Saved', 'tab');
  expect(screen.getByText('Maruten Udon')).toBeOnTheScreen();
}

test('shows the size, then the progress, then the date and the space used', async () => {
  server.publish('naha', [{ ...place, cityId: 'naha' }], {
    tileBytes: 1_040_000,
  });
  let letThrough;
  server.network = (sent, start) =>
    start ? new Promise(resolve => (letThrough = () => resolve(sent))) : sent;
  await openOfflineCities('なは');
  expect(screen.getByText('1.1 MB · 1 place')).toBeOnTheScreen();

  await press('Download Naha');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  letThrough();
  await act(settle);
  expect(screen.getByText(/^1.1 MB · downloaded [67] Jan$/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('1 city · 1.1 MB')).toBeOnTheScreen();
});

test('too little space says how much is needed, and leaves the saves', async () => {
  server.publish('tokyo', [place], { tileBytes: 990_000 });
  services.files.capacityBytes = 2_000_000;
  saveThePlace();
  await openOfflineCities('とうきょう');
  await press('Download Tokyo');
  expect(
    screen.getByText('Not enough space. Free 7.0 MB and retry.'),
  ).toBeOnTheScreen();
  await expectThePlaceSaved();
});

test('deleting a city keeps its saves', async () => {
  server.publish('tokyo', [place]);
  saveThePlace();
  await openOfflineCities('とうきょう');
  await press('Download Tokyo');
  act(() => services.connection.set('offline'));
  await press('Delete Tokyo');
  const dialog = within(screen.getByLabelText('Delete Tokyo?'));
  fireEvent.press(dialog.getByText('Delete'));
  await act(settle);
  expect(services.files.disk.size).toBe(0);
  await expectThePlaceSaved();
});

test('a newer format says to update the app, and that the old copy works', async () => {
  server.publish('tokyo', [place]);
  await openOfflineCities('とうきょう');
  await press('Download Tokyo');
  screen.unmount();
  server.publish('tokyo', [place], { format: 99 });
  await openOfflineCities('とうきょう');
  await press('Update Tokyo');
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  expect(screen.getByText(/still works$/)).toBeOnTheScreen();
});

test('offers a retry when the server has never listed its cities', async () => {
  server.publish('tokyo', [place]);
  services.catalogApi.failure = ApiError.unreachable('No route');
  await openOfflineCities('とうきょう');
  expect(screen.getByText('The cities did not load')).toBeOnTheScreen();
  services.catalogApi.failure = null;
  await press('Retry');
  expect(screen.getByLabelText('Download Tokyo')).toBeOnTheScreen();
});
