import { writeFile } from 'node:fs/promises';
import { makeRestaurant } from '../support/restaurants.ts';
import { button, openTab, placeRow } from './support/browse.ts';
import { expect, STANDPOINTS, test } from './support/index.ts';
import { downloadCity } from './support/packs.ts';

const place = makeRestaurant({ id: 'fuk-1', cityId: 'fukuoka', priceYen: 480 });

test('a wrong price goes from a report to a corrected pack, and back by rollback', async ({
  openPhone,
  startBackend,
}, testInfo) => {
  test.slow();
  const backend = await startBackend({ restaurants: [place] });
  const phone = await openPhone({
    backend,
    position: STANDPOINTS['Hakata Station'],
  });
  const { page } = phone;

  async function catalog(...args: string[]) {
    const { code, stdout, stderr } = await backend.catalog(...args);
    expect(code, stderr).toBe(0);
    return stdout;
  }

  async function expectUpdatedPack(price: string) {
    await phone.goOnline();
    await phone.restart();
    await button(page, 'Update').tap();
    await openTab(page, 'List');
    await expect(placeRow(page, place.nameEn)).toContainText(price);
    await phone.goOffline();
    await phone.restart();
    await openTab(page, 'List');
    await expect(placeRow(page, place.nameEn)).toContainText(price);
  }

  await downloadCity(page, 'Fukuoka');
  await phone.goOffline();
  await openTab(page, 'List');
  await placeRow(page, place.nameEn).tap();
  await button(page, /^Report/).tap();
  await page.getByLabel('Price on the menu now').fill('５３０円');
  await page.getByLabel('What did you see?').fill('New menu by the door');
  await button(page, 'Send report').tap();
  await expect(page.getByRole('alert')).toContainText(
    'when you are back online',
  );
  await expect(button(page, 'Directions')).toBeVisible();

  await phone.restart();
  const sent = page.waitForResponse('**/reports');
  await phone.goOnline();
  const request = (await sent).request();
  expect(request.headers().authorization).toBeUndefined();
  expect(request.postDataJSON()).toEqual({
    id: expect.any(String),
    restaurantId: 'fuk-1',
    kind: 'price',
    priceYen: 530,
    note: 'New menu by the door',
  });
  expect(await catalog('reports')).toMatch(/fuk-1.*530.*New menu by the door/);
  expect(await catalog('recheck')).toContain('fuk-1');

  const sheet = testInfo.outputPath('corrected.csv');
  await writeFile(
    sheet,
    '店舗ID,店名,英語名,市,緯度,経度,ジャンル,価格,確認日,営業時間\n' +
      `fuk-1,${place.nameJa},${place.nameEn},福岡市,${place.lat},${place.lng},定食,530円,2026/12/20,11時～22時\n`,
  );
  await catalog('import', sheet);
  await catalog('publish', '--no-tiles');
  await expectUpdatedPack('¥530');

  await catalog('rollback', 'fukuoka', '--no-tiles');
  await expectUpdatedPack('¥480');
});
