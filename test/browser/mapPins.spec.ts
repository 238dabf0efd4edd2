import { inMatsue } from './places/map.ts';
import {
  applyFilters,
  button,
  chooseCity,
  openTab,
  placeRow,
  rowSentences,
  shown,
} from './support/browse.ts';
import { expect, test } from './support/index.ts';
import { mapOf } from './support/map.ts';

const position = inMatsue(0, 0);

test('the welcome card explains the pins, blocks nothing and shows once', async ({
  openPhone,
}) => {
  const { page, restart } = await openPhone({ position });
  const map = mapOf(page);
  const welcome = shown(page, 'Your location stays on this phone.');

  await expect(welcome).toBeVisible();
  await map.tapPin('map-udon');
  await button(page, 'Close preview').tap();
  await button(page, 'Got it').tap();
  await restart();

  await map.pin('map-udon');
  await expect(welcome).toBeHidden();
});

test('a pin shows its price, and its card leads to the detail', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position });
  const map = mapOf(page);

  expect((await map.tapPin('map-udon')).label).toBe('¥480*');
  await map.pin(pin => pin.isSelected && pin.placeId === 'map-udon');
  for (const fact of [
    'Lakeside Udon',
    '湖畔うどん',
    '¥480',
    'Burdock udon',
    'Lunch only',
    'Udon & soba',
    '140 m',
    'Open 24 hours',
  ]) {
    await expect(map.card).toContainText(fact);
  }
  await expect(async () => {
    const credit = (await shown(page, /^Sketch map/).boundingBox())!;
    const card = (await map.card.boundingBox())!;
    expect(card.y - credit.y - credit.height).toBeCloseTo(4, 0);
  }).toPass();

  await button(page, 'Save Lakeside Udon').tap();
  await placeRow(page, 'Lakeside Udon').tap();
  await expect(button(page, 'Unsave')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(map.card).toBeVisible();

  await map.tap(inMatsue(60, -200));
  await expect(map.card).toBeHidden();
});

test('a swipe down closes the card', async ({ openPhone }) => {
  const { page } = await openPhone({ position });
  const map = mapOf(page);
  await map.tapPin('map-udon');

  await placeRow(page, 'Lakeside Udon').hover({ position: { x: 100, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(110, 830, { steps: 8 });
  await page.mouse.up();

  await expect(map.card).toBeHidden();
  await map.pin(pin => pin.placeId === 'map-udon' && !pin.isSelected);
});

test('a filter takes the selected pin away with the others', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position });
  const map = mapOf(page);
  await button(page, 'Got it').tap();
  await map.tapPin('map-curry');
  await expect(map.card).toBeVisible();

  await applyFilters(page, () => button(page, '¥500').tap());

  await expect.poll(map.labels).toEqual(['¥480*']);
  await expect(map.card).toBeHidden();
});

test('a tap on a group zooms in until its places part', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position });
  const map = mapOf(page);
  await map.pin('map-udon');
  await map.panTo(inMatsue(2000, 0), 14);

  expect((await map.tapPin('map-pair-1')).label).toBe('¥390 +1');

  await expect.poll(map.labels).toEqual(['¥390', '¥650']);
  await expect(map.card).toBeHidden();
});

test('a tap on places in one building lists them, cheapest first', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position: inMatsue(-2080, 0) });
  const map = mapOf(page);

  expect((await map.tapPin('map-floor-2')).label).toBe('¥550 +2');

  await expect(map.card).toContainText(
    /3 places in this building.*Floor 2.*Floor 1.*Floor 3/,
  );
  await placeRow(page, 'Floor 3 Diner').tap();
  await expect(
    page.getByRole('heading', { name: 'Floor 3 Diner' }),
  ).toBeVisible();
});

test('a map with no pin in view leads to the nearest one', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ position: inMatsue(2000, 1500) });
  await shown(page, /^7 meals match/).waitFor();

  await button(page, 'Show nearest match').tap();

  await mapOf(page).pin('map-pair-1');
  await expect(button(page, 'Show nearest match')).toBeHidden();
});

test('pins show and take taps when the streets cannot be fetched', async ({
  openPhone,
}) => {
  const { page, restart, requests } = await openPhone({
    position,
    start: false,
  });
  const map = mapOf(page);
  await page.route('**/api/cities/*/pack*', route =>
    route.fulfill({ status: 500 }),
  );
  await restart();
  await expect
    .poll(() => requests.some(request => request.url().includes('matsue/pack')))
    .toBe(true);

  await map.tapPin('map-udon');

  await expect(map.card).toContainText('Lakeside Udon');
  expect(await map.count('streets')).toBe(0);
});

test('a long press measures from that point, with location denied', async ({
  openPhone,
}) => {
  const { page, restart } = await openPhone();
  const map = mapOf(page);
  await button(page, 'Got it').tap();
  await chooseCity(page, 'Matsue');
  await map.pin('map-udon');

  await map.longPress(inMatsue(-130, -400));

  await expect.poll(() => map.count('origin-dot')).toBe(1);
  await openTab(page, 'List');
  await expect
    .poll(async () => (await rowSentences(page))[0])
    .toMatch(/^Moat Curry.* 300\sm/);

  await restart();
  await map.pin('map-udon');
  expect(await map.count('origin-dot')).toBe(0);
});
