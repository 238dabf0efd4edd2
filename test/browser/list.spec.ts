import { haversineMeters } from '@cheap-eats/domain';
import places, { KANAZAWA } from './places/browse.ts';
import {
  button,
  chooseCity,
  expectRows,
  openTab,
  placeRow,
  placeRows,
  radio,
  shown,
} from './support/browse.ts';
import { gateRequests } from './support/gate.ts';
import { expect, STANDPOINTS, test } from './support/index.ts';
import { mapOf } from './support/map.ts';
import { enlargeText } from './tour/largeText.ts';

test('check 1: a fresh install with location denied shows Tokyo, and all but Log meal works', async ({
  openPhone,
}) => {
  const { page, openedLinks } = await openPhone();
  await expect(button(page, 'Tokyo, change city')).toBeVisible();
  await mapOf(page).pin();
  await mapOf(page).expectStreets();

  await openTab(page, 'Saved');
  await expect(
    shown(page, 'Tap the heart on a restaurant to save it.'),
  ).toBeVisible();

  await openTab(page, 'List');
  await expect(shown(page, 'Location off')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Open now' }).tap();
  await radio(page, 'Cheapest').tap();
  await placeRows(page).first().tap();
  await button(page, 'Save').tap();
  await button(page, 'Directions').tap();
  await expect.poll(() => openedLinks).toHaveLength(1);

  await button(page, 'Log meal').tap();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await button(page, 'Close').tap();
  await button(page, 'Back').tap();
  await openTab(page, 'Saved');
  await expect(placeRows(page)).toHaveCount(1);
});

test('check 5: Nearest reorders the rows, with distances within 10 m', async ({
  openPhone,
}) => {
  const position = { lat: KANAZAWA.lat + 0.0052, lng: KANAZAWA.lng + 0.0017 };
  const { page } = await openPhone({ position });
  await openTab(page, 'List');
  await radio(page, 'Cheapest').tap();
  await expectRows(page, [
    'Far Udon',
    'Lunch Curry',
    'Night Ramen',
    'Quiet Cafe',
    'Day Diner',
  ]);

  await radio(page, 'Nearest').tap();
  await expectRows(page, [
    'Night Ramen',
    'Day Diner',
    'Lunch Curry',
    'Quiet Cafe',
    'Far Udon',
  ]);
  for (const place of places) {
    const text = await placeRow(page, place.nameEn).innerText();
    const [, figure, unit] = /([\d.]+)\s(k?m) /.exec(text)!;
    const meters = Number(figure) * (unit === 'km' ? 1000 : 1);
    expect(Math.abs(meters - haversineMeters(position, place))).toBeLessThan(
      10,
    );
  }
});

test('from far away, distances start at the position until the user prefers the centre', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position: STANDPOINTS.Paris });
  await chooseCity(page, 'Kanazawa');
  await openTab(page, 'List');
  await expect(placeRow(page, 'Day Diner')).toContainText(/9,\d{3}\.\d\d\skm/);

  await button(page, 'Measure from its centre').tap();
  await expect(placeRow(page, 'Day Diner')).toContainText('240 m');
});

test('a later launch in another city offers that city', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: KANAZAWA });
  await expect(button(phone.page, 'Kanazawa, change city')).toBeVisible();
  await phone.moveTo(STANDPOINTS['Kyoto Station']);
  await phone.restart();

  await button(phone.page, 'Switch to Kyoto').tap();
  await expect(button(phone.page, 'Kyoto, change city')).toBeVisible();
});

test('loading, a server failure, no places and no signal each say so', async ({
  openPhone,
}) => {
  const phone = await openPhone({ start: false });
  const { page } = phone;
  const gate = await gateRequests(page, '**/restaurants*');
  await phone.restart();
  await openTab(page, 'List');
  await expect(shown(page, 'Loading meals…')).toBeVisible();

  await gate.fail();
  await expect(shown(page, 'Meals could not be loaded')).toBeVisible();
  // The app also retries by itself, so the server stays away until Retry has shown its effect.
  await gate.hold();
  await button(page, 'Retry').tap();
  await expect(shown(page, 'Loading meals…')).toBeVisible();
  await gate.pass();
  await expect(placeRows(page).first()).toBeVisible();

  await chooseCity(page, 'Wakkanai');
  await expect(shown(page, 'No places here yet')).toBeVisible();

  await phone.goOffline();
  await chooseCity(page, 'Sapporo');
  await expect(
    shown(page, 'Download this city to use it offline.'),
  ).toBeVisible();
});

test('the city picker searches in English, kanji and kana, and shows counts', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await button(page, 'Tokyo, change city').tap();
  for (const query of ['ＫＡＮＡＺＡＷＡ', '金沢市', 'かなざわ', 'カナザワ']) {
    await page.getByRole('searchbox').fill(query);
    await expect(button(page, /places?$/)).toHaveText([
      /Kanazawa金沢Ishikawa · 5 places/,
    ]);
  }
});

test('search finds places as the user types, and says when filters hide some', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    position: KANAZAWA,
    now: '2027-01-07T12:00+09:00',
  });
  await button(page, 'Search').tap();
  await page.keyboard.type('macker');
  await openTab(page, 'List');
  await expectRows(page, ['Day Diner']);

  const field = page.getByRole('searchbox');
  for (const [query, name] of [
    ['吉田', 'Lunch Curry'],
    ['ｼｮｸﾄﾞｳ', 'Day Diner'],
    ['うどん', 'Far Udon'],
    ['hiruno', 'Day Diner'],
    ['ramen', 'Night Ramen'],
  ]) {
    await field.fill(query);
    await expectRows(page, [name]);
    await expect(field).toHaveValue(query);
  }

  await page.getByRole('checkbox', { name: 'Open now' }).tap();
  await expect(shown(page, 'No meals match these filters')).toBeVisible();
  await expect(
    shown(page, 'Your filters hide 1 match for “ramen”.'),
  ).toBeVisible();
  await button(page, 'Reset').tap();
  await expectRows(page, ['Night Ramen']);
});

test('a Japanese keyboard converts without being interrupted', async ({
  openPhone,
}) => {
  const { page, context } = await openPhone({ position: KANAZAWA });
  await openTab(page, 'List');
  await expect(placeRows(page)).toHaveCount(5);
  await button(page, 'Search').tap();
  const keyboard = await context.newCDPSession(page);
  for (const text of ['ｙ', 'よ', 'よｎ', 'よな', 'よなき']) {
    const end = text.length;
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: end,
      selectionEnd: end,
    });
  }
  await keyboard.send('Input.insertText', { text: '夜鳴き' });

  await expect(page.getByRole('searchbox')).toHaveValue('夜鳴き');
  await expectRows(page, ['Night Ramen']);
});

test("an empty list's button can be reached below notices that fill the screen", async ({
  openPhone,
}) => {
  const phone = await openPhone({
    viewport: { width: 320, height: 568 },
    start: false,
  });
  const { page } = phone;
  await enlargeText(page);
  await phone.restart();
  await openTab(page, 'List');
  await expect(shown(page, /^Location off/)).toBeVisible();
  await button(page, 'Search').tap();
  await page.getByRole('searchbox').fill('xyzzy');

  const showAll = button(page, 'Show all meals');
  await showAll.scrollIntoViewIfNeeded();
  await expect(showAll).toBeInViewport({ ratio: 0.9 });
  await showAll.tap();
  await expect(page.getByRole('searchbox')).toBeHidden();
});
