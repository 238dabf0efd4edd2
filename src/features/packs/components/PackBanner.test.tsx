import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Providers from '@app/Providers';
import { createPackPhone, settle } from '../../../../test/app/packs/packPhone';
import PackBanner from './PackBanner';

let phone;
beforeEach(() => {
  jest.useFakeTimers();
  phone = createPackPhone();
});
afterEach(() => jest.clearAllTimers());

async function expectNoticeToBeSettledBy(message, button) {
  render(
    <Providers services={phone.services} store={phone.store()}>
      <PackBanner />
    </Providers>,
  );
  expect(screen.getByText(message)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: button }));
  await act(settle);
  expect(screen.queryByRole('button')).toBeNull();
}

test('asks before large streets use mobile data', async () => {
  await phone.connect('metered');
  await phone.publish('tokyo', 480, { tileBytes: 12_250_000 });
  await phone.view('tokyo');
  await expectNoticeToBeSettledBy(
    'The street map of Tokyo is 12.3 MB.',
    'Use mobile data',
  );
  expect(phone.onDisk()).toContain('cache/packs/tokyo-1');
});

test('says why the streets are missing', async () => {
  await phone.publish('tokyo', 480);
  phone.server.network = () => ({ status: 200, body: Buffer.from('Log in') });
  await phone.view('tokyo');
  phone.server.network = sent => sent;
  await expectNoticeToBeSettledBy(
    /did not load.*Wi-Fi may need you to sign in/,
    'Retry',
  );
  expect(phone.onDisk()).toContain('cache/packs/tokyo-1');
});

test('offers the update of an outdated download', async () => {
  await phone.publish('tokyo', 480);
  await phone.download('tokyo');
  await phone.publish('tokyo', 520);
  await expectNoticeToBeSettledBy('Tokyo has newer prices (0.1 MB).', 'Update');
  expect(await phone.priceOnDisk('tokyo')).toBe(520);
});
