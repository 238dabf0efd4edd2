import { freshEmail } from '../support/apiClient.ts';
import { knownPlace } from './places/preview.ts';
import { expect, test } from './support/index.ts';

const reachesApi = page =>
  page.evaluate(() =>
    fetch('/api/health').then(
      ({ ok }) => ok,
      () => false,
    ),
  );

async function openFrame(openPhone) {
  const viewport = { width: 1366, height: 900 };
  const { page } = await openPhone({ viewport, start: false });
  await page.goto('/');
  await page.frameLocator('iframe').getByRole('tab').first().waitFor();
  return page;
}

test('the frame’s airplane mode cuts the app off from the API', async ({
  openPhone,
}) => {
  const page = await openFrame(openPhone);
  const app = page.frame({ url: /\/app\// });
  await page.getByLabel('Airplane mode').check();
  await expect.poll(() => reachesApi(app)).toBe(false);
  await page.getByLabel('Wi-Fi').check();
  await expect.poll(() => reachesApi(app)).toBe(true);
});

test('the frame sets the clock and shows mail', async ({
  openPhone,
  backend,
}) => {
  const page = await openFrame(openPhone);
  await page.getByLabel('Clock, in Japan time').fill('2027-01-09T23:30');
  await expect(page.locator('.status-bar')).toContainText('23:30');

  const email = freshEmail();
  await backend.requestCode(email);
  await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(
    await backend.mailCode(email),
  );
});

test('an offline phone restarts, and stays offline', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.goOffline();
  expect(await reachesApi(phone.page)).toBe(false);
  await phone.restart();
  expect(await reachesApi(phone.page)).toBe(false);
  await phone.goOnline();
  expect(await reachesApi(phone.page)).toBe(true);
});

test('a phone notes page errors and requests to other hosts', async ({
  openPhone,
  backend,
}) => {
  const { page, faults } = await openPhone();
  await page.evaluate(async url => {
    await fetch(url).catch(() => {});
    reportError(new Error('Planted'));
  }, `${backend.apiUrl}/health`);
  await expect
    .poll(() => faults)
    .toEqual([
      `Request to another host: ${backend.apiUrl}/health`,
      expect.stringContaining('Planted'),
    ]);
  faults.length = 0;
});

test('a test’s own server leaves the shared catalogue alone', async ({
  backend,
  startBackend,
}) => {
  const naha = async server =>
    (await server.call('GET', '/cities/naha/restaurants')).body;
  const own = await startBackend({ restaurants: [knownPlace] });
  expect(await naha(own)).toEqual([knownPlace]);

  expect(await own.catalog('remove', knownPlace.id)).toMatchObject({ code: 0 });
  await own.publish();
  expect(await naha(own)).toEqual([]);
  expect(await naha(backend)).toContainEqual(knownPlace);
});
