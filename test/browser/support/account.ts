import { expect } from '@playwright/test';
import type { CaughtMail } from '../../../dev/mailCatcher.ts';
import { button, openTab } from './browse.ts';
import type { Phone } from './phone.ts';

export async function openSignIn(phone: Phone) {
  await openTab(phone.page, 'Settings');
  await button(phone.page, /^Sign in( again)?$/).tap();
}

/** From the Sign in screen to the code screen. Gives the code that was mailed. */
export async function askForCode({ page }: Phone, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Send me a code').tap();
  // The server answers only once the mail server has the message.
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  const inbox: CaughtMail[] = await (await page.request.get('/inbox')).json();
  return inbox.findLast(mail => mail.to === email.trim().toLowerCase())!.code!;
}

/** From the Sign in screen to wherever signing in leads. */
export async function completeSignIn(phone: Phone, email: string) {
  const code = await askForCode(phone, email);
  const field = phone.page.getByRole('textbox', { name: 'Code' });
  await field.fill(code);
  await expect(field).toBeHidden();
}

export const expectSynced = ({ page }: Phone) =>
  expect(page.getByText('Everything is synced')).toBeAttached();

/** Signs in through Settings, and stays there. `expectSynced` then works from any screen. */
export async function signIn(phone: Phone, email: string) {
  await openSignIn(phone);
  await completeSignIn(phone, email);
  await expectSynced(phone);
}
