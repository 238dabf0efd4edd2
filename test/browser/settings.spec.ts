import { AxeBuilder } from '@axe-core/playwright';
import { button, openTab, placeRows, radio, shown } from './support/browse.ts';
import { expect, test } from './support/index.ts';

const JAPANESE_START = /^[\u3040-\u9fff]/;

test('Japanese names come first everywhere, also after a restart', async ({
  openPhone,
}) => {
  const { page, restart } = await openPhone();
  const firstRow = placeRows(page).first();
  await openTab(page, 'List');
  await expect(firstRow).toHaveAccessibleName(/^[A-Z]/);
  await openTab(page, 'Settings');
  await radio(page, 'Japanese first').tap();

  await restart();
  await expect(button(page, '東京, change city')).toBeVisible();
  await openTab(page, 'List');
  await expect(firstRow).toHaveAccessibleName(JAPANESE_START);
});

test('the language follows the phone until one is chosen', async ({
  openPhone,
}) => {
  const { page, restart } = await openPhone({ language: 'ja' });
  await openTab(page, '設定');
  await radio(page, 'English').tap();
  await restart();
  await openTab(page, 'Settings');
  await radio(page, 'Same as phone').tap();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
});

test('only an iPhone has a choice of maps app, and Directions follows it', async ({
  openPhone,
}) => {
  const android = (await openPhone()).page;
  await openTab(android, 'Settings');
  await expect(android.getByRole('radiogroup')).toHaveCount(2);

  const { page, openedLinks } = await openPhone({ system: 'ios' });
  await openTab(page, 'Settings');
  await radio(page, 'Google Maps').tap();
  await openTab(page, 'List');
  await placeRows(page).first().tap();
  await button(page, 'Directions').tap();
  await expect
    .poll(() => openedLinks)
    .toEqual([expect.stringContaining('google.com/maps')]);
});

test('the sources and the privacy notice read offline, and pass an accessibility scan', async ({
  openPhone,
}) => {
  const { page, goOffline } = await openPhone();
  const violations = async () =>
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations;
  await openTab(page, 'Settings');
  expect(await violations()).toEqual([]);

  for (const [screen, words] of [
    ['Offline cities', /MB · 8,\d+ places/],
    ['Data sources', /sketch/i],
    ['Privacy', /still tells Mapbox that the app is in use/],
  ]) {
    await button(page, new RegExp(`^${screen}`)).tap();
    await expect(shown(page, words)).toBeVisible();
    expect(await violations()).toEqual([]);
    await button(page, 'Back').tap();
    await goOffline();
  }
});
