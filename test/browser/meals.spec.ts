import { freshEmail } from '../support/apiClient.ts';
import { newMeal } from '../support/meals.ts';
import places, { diner, KANAZAWA } from './places/browse.ts';
import { completeSignIn, expectSynced, signIn } from './support/account.ts';
import {
  button,
  expectSheetAtRest,
  openTab,
  placeRow,
  radio,
  shown,
} from './support/browse.ts';
import { expect, test as base } from './support/index.ts';

// Server and phone share a fixed day, so that no run straddles midnight in Japan.
const NOW = Date.parse('2027-01-07T12:00+09:00');

const test = base.extend({
  async kanazawa({ startBackend, openPhone }, provide) {
    const offset = NOW - Date.now();
    const clock = { now: () => Date.now() + offset };
    const backend = await startBackend({
      restaurants: places,
      clock,
      tileSource: null,
    });
    const newPhone = () =>
      openPhone({ backend, position: KANAZAWA, now: clock.now() });

    async function signedInPhone(...loggedOn: string[]) {
      const account = await backend.signIn();
      for (const eatenOn of loggedOn) {
        await account.call('POST', '/meals', newMeal(diner.id, { eatenOn }));
      }
      const phone = await newPhone();
      await signIn(phone, account.email);
      await openTab(phone.page, 'Meals');
      return { account, phone, page: phone.page };
    }
    await provide({ backend, newPhone, signedInPhone });
  },
});

const streak = page => page.getByRole('img', { name: /day streak/ });
const mealRow = (page, name) => button(page, new RegExp(`^${name} ¥`));

async function startMeal(page, name) {
  await button(page, 'Add meal').tap();
  await page.getByRole('searchbox').fill(name);
  await placeRow(page, name).tap();
}

async function logMeal(page, name) {
  await startMeal(page, name);
  await button(page, 'Save meal').tap();
  await expect(mealRow(page, name)).toBeVisible();
}

async function chooseDate(page, date) {
  await button(page, /^Date, /).tap();
  await expectSheetAtRest(page);
  await radio(page, date).tap();
}

test('check 10: a log the day after the last raises the streak by one, and a second leaves it', async ({
  kanazawa,
}) => {
  const { account, phone, page } = await kanazawa.signedInPhone('2027-01-06');
  await expect(streak(page)).toHaveAccessibleName('1 day streak, longest 1');
  await expect(shown(page, 'Badge earned')).toBeHidden();

  await logMeal(page, 'Night Ramen');
  await expect(streak(page)).toHaveAccessibleName('2 day streak, longest 2');
  await logMeal(page, 'Far Udon');
  await expectSynced(phone);
  await expect(streak(page)).toHaveAccessibleName('2 day streak, longest 2');
  await expect(shown(page, 'Today · ¥1,040')).toBeVisible();
  expect((await account.call('GET', '/streak')).body).toEqual({
    current: 2,
    longest: 2,
    lastDate: '2027-01-07',
  });
});

test('check 11: a price of 0 or tomorrow’s date blocks saving with a field message', async ({
  kanazawa,
}) => {
  const { account, page } = await kanazawa.signedInPhone();
  await startMeal(page, 'Night Ramen');
  await page.getByLabel('Price paid').fill('0');
  await button(page, 'Save meal').tap();
  await expect(
    shown(page, 'Enter a whole price from ¥1 to ¥99,999.'),
  ).toBeVisible();

  await page.getByLabel('Price paid').fill('６５０円');
  await chooseDate(page, '8 Jan 2027');
  await button(page, 'Save meal').tap();
  await expect(shown(page, 'The date cannot be in the future.')).toBeVisible();
  await expect(shown(page, 'Enter a whole price')).toBeHidden();
  expect((await account.call('GET', '/meals')).body).toEqual([]);
});

test('check 12: after deleting the account and signing in again, the server holds nothing', async ({
  kanazawa,
}) => {
  const { account, phone, page } = await kanazawa.signedInPhone('2027-01-07');
  await account.call('PUT', `/saved/${diner.id}`, { savedAt: new Date(NOW) });
  await expect(mealRow(page, 'Day Diner')).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Delete account and data').tap();
  await button(page, 'Delete account').tap();
  await signIn(phone, account.email);
  await openTab(page, 'Meals');
  await expect(shown(page, 'No meals yet')).toBeVisible();

  const again = await kanazawa.backend.signIn(account.email);
  expect(again.user.id).not.toBe(account.user.id);
  expect((await again.call('GET', '/meals')).body).toEqual([]);
  expect((await again.call('GET', '/saved')).body).toEqual([]);
  expect((await again.call('GET', '/streak')).body).toEqual({
    current: 0,
    longest: 0,
    lastDate: null,
  });
});

test('Log meal leads through Sign in to the form and back, and earns the first badge', async ({
  kanazawa,
}) => {
  const phone = await kanazawa.newPhone();
  const { page } = phone;
  await openTab(page, 'List');
  await placeRow(page, 'Day Diner').tap();
  await button(page, 'Log meal').tap();
  await completeSignIn(phone, freshEmail());

  await expect(page.getByLabel('Price paid')).toHaveValue('780');
  await button(page, 'Save meal').tap();
  await expect(shown(page, 'Badge earned: First meal')).toBeVisible();
  await expect(button(page, 'Directions')).toBeVisible();

  await button(page, 'Back').tap();
  await openTab(page, 'Meals');
  await expect(mealRow(page, 'Day Diner')).toContainText('Sample');
  await button(page, 'Badges').tap();
  await expect(page.getByRole('listitem')).toContainText([
    'Earned 7 Jan 2027',
    '1 of 7',
    '0 of 10',
    '1 of 5',
  ]);
});

test('a meal can be edited and deleted', async ({ kanazawa }) => {
  const { account, phone, page } = await kanazawa.signedInPhone('2027-01-07');
  await mealRow(page, 'Day Diner').tap();
  await page.getByLabel('Price paid').fill('1,200');
  await page.getByLabel('Note').fill('Extra rice is free');
  await chooseDate(page, '30 Dec 2026');
  await button(page, 'Save meal').tap();
  await expect(shown(page, 'Wed 30 Dec · ¥1,200')).toBeVisible();
  await expectSynced(phone);
  expect((await account.call('GET', '/meals')).body).toMatchObject([
    { eatenOn: '2026-12-30', pricePaidYen: 1200, note: 'Extra rice is free' },
  ]);

  await mealRow(page, 'Day Diner').tap();
  await page.getByLabel('Note').fill('Never mind');
  await button(page, 'Delete meal').tap();
  await button(page, 'Delete').tap();
  await expect(shown(page, 'No meals yet')).toBeVisible();
  await expectSynced(phone);
  expect((await account.call('GET', '/meals')).body).toEqual([]);
});

test('a meal logged offline waits, and if refused stays with its reason until it is moved', async ({
  kanazawa,
}) => {
  const { account, phone, page } = await kanazawa.signedInPhone();
  await phone.goOffline();
  for (let meal = 0; meal < 5; meal++) {
    await account.call(
      'POST',
      '/meals',
      newMeal(diner.id, { eatenOn: '2027-01-07' }),
    );
  }
  await logMeal(page, 'Far Udon');
  const row = mealRow(page, 'Far Udon');
  await expect(row).toContainText('Waiting to sync');

  await phone.goOnline();
  await expect(row).toContainText('That day already has five meals');
  await row.tap();
  await chooseDate(page, '6 Jan 2027');
  await button(page, 'Save meal').tap();
  await expect
    .poll(async () => (await account.call('GET', '/meals')).body)
    .toHaveLength(6);
});
