import places, { curry, ramen, sushi, TOTTORI } from './places/saved.ts';
import { signIn } from './support/account.ts';
import { button, openTab, placeRow } from './support/browse.ts';
import { expect, test, type Phone } from './support/index.ts';
import { accountWithSaves, saveFromDetail } from './support/saved.ts';

const EMPTY = 'Tap the heart on a restaurant to save it.';

async function swipeLeft(
  { page }: Phone,
  place: typeof ramen,
  distance: number,
) {
  const { mouse } = page;
  const box = (await placeRow(page, place.nameEn).boundingBox())!;
  const x = box.x + box.width - 70;
  await mouse.move(x, box.y + 30);
  await mouse.down();
  await mouse.move(x - distance, box.y + 30, { steps: 20 });
  await mouse.up();
}

test('check 7: three anonymous saves are still there after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: TOTTORI });
  const { page } = phone;
  await openTab(page, 'Saved');
  await expect(page.getByText(EMPTY)).toBeVisible();
  for (const place of places) {
    await saveFromDetail(phone, place);
  }

  await phone.restart();
  await openTab(page, 'Saved');
  await expect(placeRow(page, ramen.nameEn)).toContainText(
    /¥690.*220\sm.*Open 24 hours/,
  );
  await expect(placeRow(page, curry.nameEn)).toContainText(/¥480.*440\sm/);
  await expect(placeRow(page, sushi.nameEn)).toContainText(/¥950.*670\sm/);
  expect(
    phone.requests.filter(request => request.url().includes('/saved')),
  ).toEqual([]);
});

test('check 9: a save on one phone appears on the other after a refresh', async ({
  openPhone,
  backend,
}) => {
  const { email, savedIds } = await accountWithSaves(backend, []);
  const first = await openPhone({ position: TOTTORI });
  const second = await openPhone();
  await signIn(first, email);
  await signIn(second, email);

  await saveFromDetail(first, ramen);
  await expect.poll(savedIds).toEqual([ramen.id]);
  await openTab(second.page, 'Saved');
  await expect(second.page.getByText(EMPTY)).toBeVisible();
  await button(second.page, 'Sync now').tap();
  await expect(placeRow(second.page, ramen.nameEn)).toContainText(
    /¥690.*砂丘ラーメン.*Tottori/,
  );
});

test('a swipe removes one place, a short one none, and Undo brings it back', async ({
  openPhone,
  backend,
}) => {
  const { email, savedIds } = await accountWithSaves(backend, places);
  const phone = await openPhone({ position: TOTTORI });
  const { page } = phone;
  await signIn(phone, email);
  await openTab(page, 'Saved');
  const home = await placeRow(page, curry.nameEn).boundingBox();

  await swipeLeft(phone, ramen, 30);
  await swipeLeft(phone, curry, 200);
  await expect(placeRow(page, curry.nameEn)).toBeHidden();
  await expect.poll(savedIds).toEqual([ramen.id, sushi.id]);

  await button(page, 'Undo').tap();
  await expect
    .poll(() => placeRow(page, curry.nameEn).boundingBox())
    .toEqual(home);
  await expect.poll(savedIds).toEqual([curry.id, ramen.id, sushi.id]);
});

test('a removal made underground waits through a restart, and goes with the signal', async ({
  openPhone,
  backend,
}) => {
  const { email, savedIds } = await accountWithSaves(backend, [ramen, curry]);
  const phone = await openPhone();
  const { page } = phone;
  await signIn(phone, email);
  await phone.goOffline();
  await openTab(page, 'Saved');
  await button(page, 'Unsave Rakkyo Curry').tap();

  await phone.restart();
  await openTab(page, 'Saved');
  const banner = page.getByText(
    'Offline. 1 change will sync when you reconnect.',
  );
  await expect(banner).toBeVisible();
  await expect(placeRow(page, ramen.nameEn)).toBeVisible();
  await expect(placeRow(page, curry.nameEn)).toBeHidden();
  expect(await savedIds()).toEqual([curry.id, ramen.id]);

  await phone.goOnline();
  await expect(banner).toBeHidden();
  await expect.poll(savedIds).toEqual([ramen.id]);
});
