import {
  encodeCityColumns,
  type City,
  type Language,
  type SavedState,
} from '@cheap-eats/domain';
import type { Page } from '@playwright/test';
import { applyFilters, openTab, placeRows, radio } from '../support/browse.ts';
import { mapOf } from '../support/map.ts';
import type { Phone } from '../support/phone.ts';
import { seeLabel, tapLabel, wordsIn } from './words.ts';

const alterAnswer = <Answer>(
  page: Page,
  path: string,
  alter: (answer: Answer) => unknown,
) =>
  page.route(`**/api${path}`, async route =>
    route.fulfill({ json: alter(await (await route.fetch()).json()) }),
  );

/** Alters this phone's answers alone, since other tests share the catalogue. */
async function moveCatalogOn(page: Page) {
  await alterAnswer<City[]>(page, '/cities', cities =>
    cities.map(city =>
      city.id === 'fukuoka' ? { ...city, packSha256: '0'.repeat(64) } : city,
    ),
  );
  await alterAnswer<SavedState>(page, '/saved/state', state => ({
    ...state,
    saves: [{ ...state.saves[0], restaurantId: 'closed', datasetVersion: 0 }],
  }));
  await alterAnswer(page, '/cities/naha/restaurants*', () =>
    encodeCityColumns({ cityId: 'naha', version: 1, restaurants: [] }),
  );
  await alterAnswer(page, '/cities/kyoto/restaurants*', () => ({ format: 99 }));
}

/** A signed-in phone with one save and one download meets a later catalogue. */
export async function* catalogChanges(phone: Phone, language: Language) {
  const { page } = phone;
  const words = wordsIn(language);
  const tap = (label: string) => tapLabel(page, label);
  const see = (label: string) => seeLabel(page, label);

  async function visit(city: string) {
    await tap(words.browse.changeCity);
    await page.getByRole('searchbox').fill(city);
    await tap(`.*${city}.*`);
  }

  await moveCatalogOn(page);
  await phone.restart();
  await mapOf(page).expectStreets();
  await see(words.packs.actions.update);
  yield 'map-newer-prices';
  await openTab(page, words.tabs.Settings);
  await tap(`${words.settings.offline.title}.*`);
  await see(words.packs.status.newerPrices);
  yield 'offline-cities-update';
  await tap(words.back);

  await openTab(page, words.tabs.Saved);
  await see(words.saved.delisted);
  yield 'saved-delisted';
  await placeRows(page).tap();
  await see(words.restaurant.missing.delistedBody);
  yield 'restaurant-delisted';
  await tap(words.back);

  await openTab(page, words.tabs.Map);
  await visit('Naha');
  await see(words.browse.empty.noPlaces);
  yield 'map-no-places';
  await openTab(page, words.tabs.List);
  yield 'list-no-places';
  await visit('Kyoto');
  await see(words.browse.empty.needsAppUpdate);
  yield 'map-update-app';
  await openTab(page, words.tabs.List);
  yield 'list-update-app';
  await page.unrouteAll({ behavior: 'wait' });

  await phone.restart();
  await openTab(page, words.tabs.List);
  await applyFilters(page, () =>
    radio(page, words.filters.walkMinutes.replace('{{minutes}}', '5')).tap(),
  );
  await see(words.browse.empty.noMatch);
  yield 'list-no-match';
  await tap(words.browse.empty.reset);
}
