import type { Language } from '@cheap-eats/domain';
import { openTab, placeRows, radio } from '../support/browse.ts';
import { gateRequests } from '../support/gate.ts';
import { mapOf } from '../support/map.ts';
import type { Phone } from '../support/phone.ts';
import { seeLabel, tapLabel, wordsIn } from './words.ts';

/** The tour's end: a signed-in phone with one save loses its signal, its server and its position. */
export async function* troubles(phone: Phone, language: Language) {
  const { page } = phone;
  const words = wordsIn(language);
  const tap = (label: string) => tapLabel(page, label);
  const see = (label: string) => seeLabel(page, label);

  await phone.goOffline();
  await openTab(page, words.tabs.List);
  await tap(words.browse.changeCity);
  yield 'city-picker';
  await tap('.*Osaka.*');
  await see(words.browse.downloadHint);
  yield 'map-offline';
  await openTab(page, words.tabs.List);
  yield 'list-offline';

  const places = await gateRequests(page, '**/osaka/restaurants*');
  const pack = await gateRequests(page, '**/osaka/pack*');
  await phone.goOnline();
  await see(words.browse.loading);
  yield 'list-loading';
  await places.fail();
  await see(words.browse.empty.failed);
  yield 'list-failed';
  await places.pass();
  await phone.restart();
  await openTab(page, words.tabs.List);
  await placeRows(page).first().waitFor();
  yield 'list-far-away';

  await openTab(page, words.tabs.Settings);
  await tap(`${words.settings.offline.title}.*`);
  await page.getByRole('searchbox').fill('Osaka');
  await tap(`.*${words.packs.actions.download}.*`);
  await page.getByRole('progressbar').waitFor();
  yield 'downloading';
  await pack.fail();
  await see(words.packs.faults.server);
  yield 'download-failed';

  await phone.context.clearPermissions();
  await phone.restart();
  const { center } = await mapOf(page).camera();
  await mapOf(page).panTo({ ...center, lat: center.lat + 0.2 });
  await see(words.map.showNearest);
  yield 'map-no-pins';
  await tap(words.map.locate);
  yield 'map-location-off';
  await openTab(page, words.tabs.List);
  await see(words.browse.origin.off);
  yield 'list-location-off';

  await phone.goOffline();
  await openTab(page, words.tabs.Saved);
  await tap(words.saved.unsaveNamed);
  yield 'saved-waiting';
  await openTab(page, words.tabs.Settings);
  await tap(words.sync.signOut.action);
  yield 'sign-out';
  await tap(words.cancel);

  await openTab(page, words.tabs.List);
  // Breaks a call that every price makes, but only with the tap: the clock redraws rows too.
  await page.evaluate(
    "addEventListener('click', () => delete Intl.NumberFormat.prototype.format, true)",
  );
  await radio(page, words.list.cheapest).tap();
  await see(words.crash.title);
  yield 'crash';
}
