import { KANAZAWA } from './places/browse.ts';
import {
  applyFilters,
  button,
  chooseCity,
  expectRows,
  openFilters,
  openTab,
  placeRow,
  placeRows,
  radio,
  rowSentences,
  shown,
} from './support/browse.ts';
import { expect, STANDPOINTS, test } from './support/index.ts';
import { mapOf } from './support/map.ts';

test('check 3: with the slider at ¥500, every pin and row in Kyoto is ¥500 or less', async ({
  openPhone,
  backend,
}) => {
  const { page } = await openPhone({ position: STANDPOINTS['Kyoto Station'] });
  const map = mapOf(page);
  await expect(button(page, 'Kyoto, change city')).toBeVisible();
  await map.pin(pin => pin.priceYen > 500);

  await applyFilters(page, async () => {
    const slider = page.getByRole('slider', { name: 'Budget' });
    const { width, height } = (await slider.boundingBox())!;
    await slider.dragTo(slider, {
      sourcePosition: { x: width - 22, y: height / 2 },
      targetPosition: { x: 22, y: height / 2 },
      steps: 5,
    });
    await expect(slider).toHaveAttribute('aria-valuetext', 'Up to 500 yen');
  });

  const dearestPin = async () =>
    Math.max(...(await map.pins()).map(pin => pin.priceYen));
  await expect.poll(dearestPin).toBeLessThanOrEqual(500);
  await map.pin();

  await openTab(page, 'List');
  const kyoto = await (
    await fetch(`${backend.apiUrl}/cities/kyoto/restaurants`)
  ).json();
  const cheap = kyoto.filter(place => place.priceYen <= 500);
  await expect(shown(page, `${cheap.length} meals match`)).toBeVisible();
  await expect(placeRows(page).first()).toBeVisible();
  for (const row of await rowSentences(page)) {
    expect(Number(/(\d+) yen/.exec(row)![1])).toBeLessThanOrEqual(500);
  }
});

test('check 4: at 23:30 in Japan, Open now hides 11:00-22:00 and shows 18:00-02:00', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    position: KANAZAWA,
    now: '2027-01-07T23:30+09:00',
    timeZone: 'Europe/Paris',
  });
  await openTab(page, 'List');
  await expect(placeRow(page, 'Day Diner')).toContainText(
    'Closed · opens Fri 11:00',
  );
  await expect(placeRow(page, 'Quiet Cafe')).toContainText('Hours unknown');

  await page.getByRole('checkbox', { name: 'Open now' }).tap();
  await expectRows(page, ['Night Ramen', 'Far Udon']);
  await expect(placeRow(page, 'Night Ramen')).toContainText('Open until 02:00');
});

test('open states follow the clock, and warn when the walk is too long', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    position: KANAZAWA,
    now: '2027-01-11T23:30+09:00',
  });
  await openTab(page, 'List');
  const udon = placeRow(page, 'Far Udon');
  await expect(udon).toContainText(/Last order in 1[45]\smin/);
  await expect(udon).toContainText('Stops serving before you could walk there');
  await expect(udon).toContainText('Holiday: hours may differ');

  await page.clock.fastForward('20:00');
  await expect(udon).toContainText('Last order passed');
  await page.getByRole('checkbox', { name: 'Open now' }).tap();
  await expectRows(page, ['Night Ramen']);
});

test('a lunch-only ¥480 is no match for Dinner at ¥500', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    position: KANAZAWA,
    now: '2027-01-07T10:00+09:00',
  });
  await openTab(page, 'List');
  await applyFilters(page, async () => {
    await button(page, '¥500').tap();
    await radio(page, 'Lunch').tap();
  });
  await expectRows(page, ['Lunch Curry', 'Far Udon']);
  await expect(placeRow(page, 'Lunch Curry')).toContainText(
    'Weekday lunch only',
  );

  await applyFilters(page, () => radio(page, 'Dinner').tap());
  await expectRows(page, ['Far Udon']);
});

test('closing the sheet discards, Apply survives a restart, and Reset restores', async ({
  openPhone,
}) => {
  const { page, restart } = await openPhone();
  const food = (name: string) => page.getByRole('checkbox', { name });
  await chooseCity(page, 'Kanazawa');
  await openFilters(page);
  await food('Curry').tap();
  await expect(button(page, 'Apply · 1 meal')).toBeVisible();
  await button(page, 'Close').tap();
  await expect(shown(page, '5 meals match')).toBeVisible();

  await applyFilters(page, async () => {
    await food('Ramen').tap();
    await food('Café').tap();
  });
  await restart();
  await openTab(page, 'List');
  await expectRows(page, ['Night Ramen', 'Quiet Cafe']);

  await applyFilters(page, () => button(page, 'Reset').tap());
  await expect(placeRows(page)).toHaveCount(5);
});
