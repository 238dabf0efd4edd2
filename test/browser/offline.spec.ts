import { makeRestaurant } from '../support/restaurants.ts';
import {
  button,
  chooseCity,
  openTab,
  placeRows,
  shown,
} from './support/browse.ts';
import { expect, test } from './support/index.ts';
import { mapOf } from './support/map.ts';
import { downloadCity, findOfflineCity } from './support/packs.ts';

const DOWNLOAD_HINT = 'Download this city to use it offline.';

const pathsOf = requests =>
  requests.map(request => new URL(request.url()).pathname);

test('check 8: Fukuoka, downloaded but never viewed, has streets, pins and details in airplane mode', async ({
  openPhone,
}) => {
  const { page, requests, goOffline, restart } = await openPhone();
  await downloadCity(page, 'Fukuoka');
  expect(pathsOf(requests)).not.toContain('/api/cities/fukuoka/restaurants');

  await page.route('**/api/**', route => route.abort());
  await goOffline();
  await restart();
  await chooseCity(page, 'Fukuoka');

  const map = mapOf(page);
  await expect
    .poll(async () => (await map.camera()).center.lng)
    .toBeCloseTo(130.4, 1);
  await map.expectStreets();
  await expect(shown(page, /Sample data/)).not.toHaveCount(0);
  await map.panTo(await map.pin(), 19);
  await map.tapPin();
  await placeRows(page).first().tap();
  await expect(page.getByText(/Menu price, checked/)).toBeVisible();
  await expect(button(page, 'Directions')).toBeVisible();
});

test('a downloaded city asks the network for neither restaurants nor tiles', async ({
  openPhone,
}) => {
  const { page, requests, restart } = await openPhone();
  await chooseCity(page, 'Naha');
  await downloadCity(page, 'Naha');
  requests.length = 0;
  await restart();
  await mapOf(page).expectStreets();
  await mapOf(page).pin();
  expect(pathsOf(requests).filter(path => path.includes('/cities/'))).toEqual(
    [],
  );

  await button(page, /change city/).tap();
  await page.getByRole('searchbox').fill('Naha');
  await expect(button(page, /^Naha/)).toContainText('Downloaded');
});

test('offline without a pack says to download, then loads on reconnecting', async ({
  openPhone,
}) => {
  const { page, goOnline } = await openPhone({ network: 'airplane' });
  await expect(shown(page, DOWNLOAD_HINT)).toBeVisible();
  await openTab(page, 'List');
  await expect(shown(page, DOWNLOAD_HINT)).toBeVisible();

  await openTab(page, 'Map');
  await goOnline();
  await mapOf(page).pin();
  await mapOf(page).expectStreets();
  await expect(shown(page, DOWNLOAD_HINT)).toHaveCount(0);
});

test('an update that meets a Wi-Fi login page keeps the old price until a retry succeeds', async ({
  openPhone,
  startBackend,
}) => {
  const place = makeRestaurant({ cityId: 'naha', priceYen: 480, sample: true });
  const backend = await startBackend({ restaurants: [place] });
  const { page, restart } = await openPhone({ backend });
  await downloadCity(page, 'Naha');
  await backend.publish([{ ...place, priceYen: 520 }]);

  await page.route('**/pack?*', route =>
    route.fulfill({ body: '<h1>Log in</h1>' }),
  );
  await findOfflineCity(page, 'Naha');
  await button(page, 'Update Naha').tap();
  await expect(shown(page, /Wi-Fi may need you to sign in/)).toBeVisible();
  await restart();
  await chooseCity(page, 'Naha');
  await openTab(page, 'List');
  await expect(shown(page, /^The update failed/)).toBeVisible();
  await expect(shown(page, '¥480')).toBeVisible();

  await page.unrouteAll();
  await findOfflineCity(page, 'Naha');
  await button(page, 'Retry Naha').tap();
  await button(page, 'Back').tap();
  await openTab(page, 'List');
  await expect(shown(page, '¥520')).toBeVisible();
});

test('a download cut off by airplane mode goes on from where it stopped', async ({
  openPhone,
}) => {
  const phone = await openPhone({ start: false });
  const { page } = phone;
  const starts: number[] = [];
  await page.route('**/tokyo/pack?*', async route => {
    starts.push(Number(route.request().headers().range.match(/\d+/)));
    if (starts.length !== 2) {
      await route.continue();
    }
  });
  await phone.restart();
  await expect.poll(() => starts).toHaveLength(2);
  await phone.goOffline();
  await findOfflineCity(page, 'Tokyo');
  await button(page, 'Download Tokyo').tap();
  await expect(shown(page, /^No connection/)).toBeVisible();

  await phone.goOnline();
  await expect(button(page, 'Delete Tokyo')).toBeVisible();
  expect(starts.slice(0, 3)).toEqual([0, 512 * 1024, 512 * 1024]);
});

test('a deleted city is no longer there offline', async ({ openPhone }) => {
  const { page, goOffline, restart } = await openPhone();
  await downloadCity(page, 'Kyoto');
  await findOfflineCity(page, 'Kyoto');
  await button(page, 'Delete Kyoto').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(button(page, 'Download Kyoto')).toBeVisible();

  await goOffline();
  await restart();
  await chooseCity(page, 'Kyoto');
  await expect(shown(page, DOWNLOAD_HINT)).toBeVisible();
});
