import type { Page } from '@playwright/test';
import { button, openTab } from './browse.ts';

/** Opens Offline cities, narrowed to one city's row. */
export async function findOfflineCity(page: Page, city: string) {
  await openTab(page, 'Settings');
  await button(page, /^Offline cities/).tap();
  await page.getByRole('searchbox').fill(city);
}

/** Ends on the Settings tab. */
export async function downloadCity(page: Page, city: string) {
  await findOfflineCity(page, city);
  await button(page, `Download ${city}`).tap();
  await button(page, `Delete ${city}`).waitFor();
  await button(page, 'Back').tap();
}
