import { freshEmail } from '../support/apiClient.ts';
import { curry, ramen } from './places/saved.ts';
import {
  askForCode,
  completeSignIn,
  expectSynced,
  openSignIn,
  signIn,
} from './support/account.ts';
import { button, openTab, placeRow } from './support/browse.ts';
import { expect, test, type Phone } from './support/index.ts';
import { accountWithSaves } from './support/saved.ts';

const tokenOf = ({ page }: Phone) =>
  page.evaluate(() => localStorage.getItem('keychain') ?? undefined);

test('a wrong code is explained, and a resent one pasted with spaces signs in', async ({
  openPhone,
  backend,
}) => {
  const email = freshEmail();
  const phone = await openPhone({ now: Date.now() });
  const { page } = phone;
  await openSignIn(phone);
  const firstCode = await askForCode(phone, ` ${email.toUpperCase()} `);
  expect(await backend.mailCode(email)).toBe(firstCode);

  const field = page.getByRole('textbox', { name: 'Code' });
  await expect(field).toBeFocused();
  await field.fill(firstCode === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is not right.')).toBeVisible();

  await page.clock.fastForward(30_000);
  await button(page, 'Send a new code').tap();
  await expect(field).toBeEmpty();
  const code = await backend.mailCode(email);
  await field.fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

for (const [provider, host] of [
  ['Apple', 'icloud.com'],
  ['Google', 'gmail.com'],
]) {
  test(`${provider} sign-in can be cancelled, and opens the account of the same address`, async ({
    openPhone,
    backend,
  }) => {
    const { email } = await accountWithSaves(
      backend,
      [ramen],
      freshEmail(host),
    );
    const phone = await openPhone({ system: 'ios' });
    const { page } = phone;
    await openSignIn(phone);
    await button(page, `Sign in with ${provider}`).tap();
    await button(page, 'Cancel').tap();

    await button(page, `Sign in with ${provider}`).tap();
    await page.getByLabel('Another address').fill(email);
    await page.keyboard.press('Enter');
    await expectSynced(phone);
    await openTab(page, 'Saved');
    await expect(placeRow(page, ramen.nameEn)).toBeVisible();
  });
}

test('signing out warns of unsent changes, then takes the account off the phone', async ({
  openPhone,
  backend,
}) => {
  const { email, savedIds } = await accountWithSaves(backend, [ramen, curry]);
  const phone = await openPhone();
  const { page } = phone;
  const dialog = page.getByRole('dialog');
  await signIn(phone, email);
  const token = await tokenOf(phone);
  await phone.goOffline();
  await openTab(page, 'Saved');
  await button(page, 'Unsave Rakkyo Curry').tap();

  await openTab(page, 'Settings');
  await button(page, 'Sign out').tap();
  await expect(dialog).toContainText('1 change has not reached your account');
  await phone.goOnline();
  await dialog.getByRole('button', { name: 'Sign out', exact: true }).tap();

  await expect(button(page, 'Sign in')).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [email, token, ramen.id]) {
    expect(stored).not.toContain(trace);
  }
  expect(await savedIds()).toEqual([ramen.id]);
  await expect
    .poll(() => backend.call('GET', '/saved', { token }))
    .toMatchObject({ status: 401 });
});

test('after a 401 the saves stay, and signing in again sends what waited', async ({
  openPhone,
  backend,
}) => {
  const { email, savedIds } = await accountWithSaves(backend, [ramen, curry]);
  const phone = await openPhone();
  const { page } = phone;
  await signIn(phone, email);
  await backend.call('DELETE', '/auth/session', {
    token: await tokenOf(phone),
  });
  await openTab(page, 'Saved');
  await button(page, 'Unsave Rakkyo Curry').tap();

  const banner = page
    .getByRole('status')
    .filter({ hasText: 'session has ended' });
  await expect(banner).toContainText('1 change is waiting on this phone.');
  await expect(placeRow(page, ramen.nameEn)).toBeVisible();

  await button(page, 'Sign in again').tap();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  await completeSignIn(phone, email);
  await expect(placeRow(page, ramen.nameEn)).toBeVisible();
  await expect(banner).toBeHidden();
  await expect.poll(savedIds).toEqual([ramen.id]);
});
