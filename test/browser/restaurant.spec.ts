import { diner, KANAZAWA } from './places/browse.ts';
import { button, openTab, placeRow, radio, shown } from './support/browse.ts';
import { expect, test } from './support/index.ts';

const thursdayNoon = '2027-01-07T12:00+09:00';

async function openDetail(openPhone, name, options = {}) {
  const phone = await openPhone({
    position: KANAZAWA,
    now: thursdayNoon,
    ...options,
  });
  await openTab(phone.page, 'List');
  await placeRow(phone.page, name).tap();
  return phone;
}

test('check 6: Directions opens walking directions to the coordinates', async ({
  openPhone,
}) => {
  const { page, openedLinks } = await openDetail(openPhone, 'Day Diner');
  await button(page, 'Directions').tap();
  await expect
    .poll(() => openedLinks)
    .toEqual([
      `https://www.google.com/maps/dir/?api=1&destination=${diner.lat}%2C${diner.lng}&travelmode=walking`,
    ]);
});

test('an iPhone walks with Apple Maps until Google Maps is chosen', async ({
  openPhone,
}) => {
  const { page, openedLinks } = await openDetail(openPhone, 'Day Diner', {
    system: 'ios',
  });
  await button(page, 'Directions').tap();
  await button(page, 'Back').tap();
  await openTab(page, 'Settings');
  await radio(page, 'Google Maps').tap();
  await openTab(page, 'List');
  await placeRow(page, 'Day Diner').tap();
  await button(page, 'Directions').tap();
  await expect
    .poll(() => openedLinks.map(link => new URL(link).host))
    .toEqual(['maps.apple.com', 'www.google.com']);
});

test('the detail shows the same dates and the same today in Los Angeles', async ({
  openPhone,
}) => {
  const { page } = await openDetail(openPhone, 'Day Diner', {
    timeZone: 'America/Los_Angeles',
  });
  for (const text of [
    '昼の食堂',
    'Set meals · 240 m · about',
    'Grilled mackerel set',
    '鯖の塩焼き定食',
    '¥780',
    'Menu price, checked 1 Dec 2026',
    'Open until 22:00',
    'Thu · today',
    '金沢市本町1-2-3',
    'Confirm with the restaurant before you go.',
    'Sample data',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(shown(page, '11:00–22:00')).toHaveCount(7);
  await expect(shown(page, 'This price is old')).toBeHidden();
});

test('a price checked over 180 days ago is called old', async ({
  openPhone,
}) => {
  const { page } = await openDetail(openPhone, 'Night Ramen');
  await expect(shown(page, 'This price is old')).toBeVisible();
});

test('a shared place carries its map link and the sample notice', async ({
  openPhone,
}) => {
  const { page, sharedTexts } = await openDetail(openPhone, 'Day Diner');
  await button(page, 'Share').tap();
  await expect
    .poll(() => sharedTexts[0]?.split('\n'))
    .toEqual([
      'Day Diner · 昼の食堂',
      'Grilled mackerel set · ¥780',
      '金沢市本町1-2-3',
      `https://www.google.com/maps/search/?api=1&query=${diner.lat}%2C${diner.lng}`,
      expect.stringContaining('invented'),
    ]);
});

test('the report form checks its price, and asks before losing typed text', async ({
  openPhone,
}) => {
  const { page } = await openDetail(openPhone, 'Day Diner');
  await button(page, /^Report/).tap();
  await page.getByLabel('Price on the menu now').fill('7.5');
  await button(page, 'Send report').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole price from ¥1 to ¥99,999.',
  );

  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await expect(page.getByLabel('Price on the menu now')).toHaveValue('7.5');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(button(page, 'Directions')).toBeVisible();
});
