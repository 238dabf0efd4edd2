import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeServices } from '../../../../test/app/fakeServices';
import { renderApp } from '../../../../test/app/renderApp';
import { makeRestaurant } from '../../../../test/support/restaurants';

const udon = makeRestaurant({ id: 'udon', nameEn: 'Corner Udon' });
const nearby = { lat: udon.lat + 0.004, lng: udon.lng };
const curry = makeRestaurant({ id: 'curry', nameEn: 'Moat Curry', ...nearby });

const newPhone = position =>
  createFakeServices({ restaurants: [udon, curry], position });

async function openMap(services = newPhone('denied')) {
  const MapView = jest.fn(() => null);
  await renderApp({ ...services, views: { ...services.views, MapView } });
  await screen.findByText(/2 meals match/);
  return { ...services, map: () => MapView.mock.lastCall[0] };
}

/** A second launch in Tokyo, while the phone is still looking for a position. */
async function reopenMap() {
  const services = newPhone(nearby);
  await openMap(services);
  screen.unmount();
  services.location.report(null);
  return openMap(services);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('says that a build with no token has no map, and leads to the list', async () => {
  await renderApp(createFakeServices({ restaurants: [udon] }));
  expect(screen.getByText('This build has no map')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Open the list'));

  expect(await screen.findByText('Corner Udon')).toBeOnTheScreen();
});

it('goes to a late first position if the map has only fallen idle', async () => {
  const { map, location } = await reopenMap();
  const { target, shapes } = map();

  act(() => map().onCameraIdle({ ...target, zoom: target.zoom + 1e-9 }));
  expect(map().shapes).toBe(shapes);
  act(() => location.report(nearby));

  expect(map().target.center).toEqual(nearby);
});

it('stays where the user has panned when the first position arrives', async () => {
  const { map, location } = await reopenMap();
  const { target } = map();

  act(() =>
    map().onCameraIdle({ center: { lat: 35.69, lng: 139.77 }, zoom: 14 }),
  );
  act(() => location.report(nearby));

  expect(map().target).toBe(target);
});

it('opens the nearest of the pins under a fingertip', async () => {
  const { map } = await openMap();

  await act(async () => map().onPress(nearby, ['udon', 'curry']));

  expect(screen.getByText('Moat Curry')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Udon')).toBeNull();
});

it("closes the card on Android's back button", async () => {
  const { map } = await openMap();
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await act(async () => map().onPress(udon, ['udon']));
  const [, pressBack] = listen.mock.lastCall;

  await act(async () => expect(pressBack()).toBe(true));

  expect(screen.queryByText('Corner Udon')).toBeNull();
});

it('holds its chips to 120% text, and lets their sheet double', async () => {
  await openMap();
  const chip = screen.getByText('Filters');
  expect(chip).toHaveProp('maxFontSizeMultiplier', 1.2);

  fireEvent.press(chip);

  expect(screen.getByText('Budget')).toHaveProp('maxFontSizeMultiplier', 2);
});
