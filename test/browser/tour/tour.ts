import { haversineMeters, type Language } from '@cheap-eats/domain';
import { freshEmail } from '../../support/apiClient.ts';
import type { Backend } from '../support/backend.ts';
import {
  button,
  expectSheetAtRest,
  openFilters,
  openTab,
  placeRows,
  radio,
  shown,
} from '../support/browse.ts';
import { mapOf } from '../support/map.ts';
import type { Phone } from '../support/phone.ts';
import { catalogChanges } from './catalogChanges.ts';
import { troubles } from './troubles.ts';
import { seeLabel, tapLabel, wordsIn } from './words.ts';

/** Tenjin, in Fukuoka. */
export const TOUR_POSITION = { lat: 33.5905, lng: 130.4017 };

/** Walks a fresh install through every screen and state, yielding the name of each. */
export async function* tour(
  phone: Phone,
  backend: Backend,
  language: Language,
) {
  const { page } = phone;
  const words = wordsIn(language);
  const map = mapOf(page);
  const tap = (label: string) => tapLabel(page, label);
  const fields = page.getByRole('textbox');

  await map.expectStreets();
  yield 'welcome';
  await tap(words.map.welcome.dismiss);
  await tap(words.dismiss);
  await map.panTo(TOUR_POSITION, 16);
  await map.pin();
  const [nearest] = (await map.pins())
    .filter(pin => !pin.isGroup)
    .sort(
      (a, b) =>
        haversineMeters(TOUR_POSITION, a) - haversineMeters(TOUR_POSITION, b),
    );
  await map.panTo(nearest!);
  await map.tapPin(nearest!.placeId);
  await placeRows(page).waitFor();
  yield 'map';

  await openFilters(page);
  await radio(page, words.filters.openAt).tap();
  yield 'open-at';
  await radio(page, words.filters.openNow).tap();
  await tap('¥800');
  yield 'filters';
  await tap(words.filters.apply_other);

  await openTab(page, words.tabs.Saved);
  yield 'saved-empty';
  await openTab(page, words.tabs.List);
  await placeRows(page).first().waitFor();
  yield 'list';
  await tap(words.browse.search.open);
  await page.getByRole('searchbox').fill('xyzzy');
  yield 'search-empty';
  await tap(words.browse.search.close);

  await placeRows(page).first().tap();
  await tap(words.saved.save);
  yield 'restaurant';
  await tap(words.restaurant.showLarge);
  yield 'large-card';
  await tap(words.back);
  await button(page, words.restaurant.report).scrollIntoViewIfNeeded();
  yield 'restaurant-hours';
  await tap(words.restaurant.report);
  await fields.first().fill('7.5');
  await tap(words.reports.send);
  yield 'report';
  await tap(words.back);
  yield 'discard';
  await tap(words.discard.confirm);
  await tap(words.back);
  await openTab(page, words.tabs.Saved);
  yield 'saved';

  await openTab(page, words.tabs.Meals);
  yield 'meals-signed-out';
  await tap(words.meals.signedOut.action);
  await button(page, words.account.signIn.google).waitFor();
  yield 'sign-in';
  const email = freshEmail();
  await fields.fill(email);
  await tap(words.account.signIn.send);
  await shown(page, words.account.code.title).waitFor();
  yield 'sign-in-code';
  await fields.fill(await backend.mailCode(email));
  await shown(page, words.meals.empty.title).waitFor();
  yield 'meals-empty';

  await tap(words.meals.add);
  yield 'meal-place';
  await placeRows(page).first().tap();
  yield 'meal-form';
  await tap(words.meals.form.dateButton);
  await expectSheetAtRest(page);
  yield 'meal-date';
  await tap(words.close);
  await tap(words.meals.form.save);
  await seeLabel(page, words.meals.badges.justEarned);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  yield 'meal-log';
  await tap(words.meals.badges.open);
  yield 'badges';
  await tap(words.back);

  await openTab(page, words.tabs.Settings);
  yield 'settings';
  await tap(words.sync.deleteAccount.action);
  yield 'delete-account';
  await tap(words.cancel);
  await tap(`${words.settings.sources.title}.*`);
  yield 'data-sources';
  await tap(words.back);
  await tap(`${words.settings.privacy.title}.*`);
  yield 'privacy';
  await tap(words.back);
  await tap(`${words.settings.offline.title}.*`);
  await tap(`.*${words.packs.actions.download}.*`);
  await button(page, new RegExp(words.packs.actions.delete)).waitFor();
  yield 'offline-cities';
  await tap(words.back);

  yield* catalogChanges(phone, language);
  yield* troubles(phone, language);
}
