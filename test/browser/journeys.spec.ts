import {
  haversineMeters,
  openStateAt,
  priceAt,
  walkingMinutes,
} from '@cheap-eats/domain';
import {
  applyFilters,
  button,
  openTab,
  placeRows,
  radio,
  rowSentences,
  shown,
} from './support/browse.ts';
import { expect, STANDPOINTS, test } from './support/index.ts';
import { mapOf } from './support/map.ts';
import { downloadCity } from './support/packs.ts';

/** The city's published records, nearest first. */
async function placesIn(backend, cityId, from) {
  const response = await fetch(
    `${backend.apiUrl}/cities/${cityId}/restaurants`,
  );
  return (await response.json()).sort(
    (a, b) => haversineMeters(from, a) - haversineMeters(from, b),
  );
}

test('late on a holiday in Fukuoka, offline: three taps to a meal, and one more to the card', async ({
  openPhone,
  backend,
}) => {
  const position = STANDPOINTS['Hakata Station'];
  const phone = await openPhone({ position, now: '2027-01-11T23:30+09:00' });
  const { page } = phone;
  await downloadCity(page, 'Fukuoka');
  await phone.goOffline();
  await phone.restart();

  await page.getByRole('checkbox', { name: 'Open now' }).tap();
  await openTab(page, 'List');
  const row = placeRows(page).filter({ hasNotText: 'Stops serving' }).first();
  const sentence = (await row.getAttribute('aria-label'))!;
  await row.tap();

  const place = (await placesIn(backend, 'fukuoka', position)).find(
    ({ nameEn, nameJa, priceYen }) =>
      sentence.startsWith(`${nameEn}, ${nameJa}, ${priceYen} yen`),
  );
  await expect(
    shown(page, /^(Open (until|24 hours)|Closes in|Last order in)/),
  ).toBeVisible();
  await expect(shown(page, place.dishEn).last()).toBeInViewport();
  await expect(
    shown(page, `¥${place.priceYen.toLocaleString('en')}`),
  ).toBeInViewport();
  await expect(button(page, 'Show large')).toBeInViewport();

  await button(page, 'Show large').tap();
  await expect(shown(page, 'Show this card')).toBeVisible();
  for (const text of [place.nameJa, place.addressText, place.dishJa]) {
    await expect(shown(page, text).last()).toBeInViewport();
  }
});

test('in Japanese with location denied: the cheapest うどん open at 12:10 within 10 minutes of a chosen point', async ({
  openPhone,
  backend,
}) => {
  const { page } = await openPhone({
    language: 'ja',
    now: '2027-01-07T10:40+09:00',
  });
  const map = mapOf(page);
  const point = STANDPOINTS['Shinjuku Station'];
  await map.pin();
  await map.panTo(point, 18);
  await map.longPress(point);
  await expect(shown(page, '選んだ地点からの距離です')).toBeVisible();

  await applyFilters(page, async () => {
    await radio(page, '日時を指定').tap();
    await button(page, '1時間後へ').tap();
    await button(page, '10分後へ').tap();
    await radio(page, '10分').tap();
  });
  await expect(button(page, '今日 12:10に営業')).toBeVisible();
  await openTab(page, 'リスト');
  await radio(page, '安い順').tap();
  await button(page, '検索').tap();
  await page.getByRole('searchbox').fill('うどん');

  const lunch = Date.parse('2027-01-07T12:10+09:00');
  const [cheapest] = (await placesIn(backend, 'tokyo', point))
    .filter(place => place.category === 'udon_soba')
    .filter(place => walkingMinutes(haversineMeters(point, place)) <= 10)
    .filter(place => /open|soon/i.test(openStateAt(place, lunch).kind))
    .filter(place => priceAt(place, lunch) !== null)
    .sort((a, b) => a.priceYen - b.priceYen);
  await expect
    .poll(async () => (await rowSentences(page))[0])
    .toMatch(
      new RegExp(
        `^${cheapest.nameJa}、.*、${cheapest.priceYen}円、.*12:10時点`,
      ),
    );
});
