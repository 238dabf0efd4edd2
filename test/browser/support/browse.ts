import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).tap();

/** The mounted rows, each of which speaks its price. */
export const placeRows = (page: Page) => button(page, /\d( yen|円)/);

export const placeRow = (page: Page, name: string) =>
  placeRows(page).filter({ hasText: name });

/** What each row says, from the top down. The list recycles rows, so their DOM order tells nothing. */
export const rowSentences = (page: Page) =>
  placeRows(page).evaluateAll(rows =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => row.ariaLabel ?? ''),
  );

export const expectRows = (page: Page, names: string[]) =>
  expect
    .poll(async () => (await rowSentences(page)).map(row => row.split(',')[0]))
    .toEqual(names);

export async function chooseCity(page: Page, name: string) {
  await button(page, /change city$/).tap();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill(name);
  await button(page, new RegExp(`^${name} `))
    .first()
    .tap();
  await expect(button(page, `${name}, change city`)).toBeVisible();
}

/** A tap on a sheet that still slides can miss. */
export async function expectSheetAtRest(page: Page) {
  const title = page.getByRole('dialog').getByRole('heading').first();
  await expect(title).toBeInViewport();
  let lastTop: number | undefined;
  await expect(async () => {
    const before = lastTop;
    lastTop = (await title.boundingBox())!.y;
    expect(lastTop).toBe(before);
  }).toPass({ intervals: [250] });
}

export async function openFilters(page: Page) {
  await button(page, /^(Filters|絞り込み)/).tap();
  await expectSheetAtRest(page);
}

/** Opens the sheet, lets `edit` change it, and applies. */
export async function applyFilters(page: Page, edit: () => Promise<unknown>) {
  await openFilters(page);
  await edit();
  await button(page, /^(Apply|適用)/).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}
