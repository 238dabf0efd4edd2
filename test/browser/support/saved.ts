import type { Restaurant } from '@cheap-eats/domain';
import type { Backend } from './backend.ts';
import { button, openTab, placeRow } from './browse.ts';
import type { Phone } from './phone.ts';

/** The place must be near the top of the current city's list. */
export async function saveFromDetail({ page }: Phone, place: Restaurant) {
  await openTab(page, 'List');
  await placeRow(page, place.nameEn).tap();
  await button(page, 'Save').tap();
  await button(page, 'Unsave').waitFor();
  await button(page, 'Back').tap();
}

/** A new account that has saved these places on some other phone. */
export async function accountWithSaves(
  backend: Backend,
  places: Restaurant[],
  address?: string,
) {
  const { email, call } = await backend.signIn(address);
  for (const { id } of places) {
    await call('PUT', `/saved/${id}`, { savedAt: new Date().toISOString() });
  }
  async function savedIds() {
    const { body } = await call('GET', '/saved');
    return body
      .map((save: { restaurantId: string }) => save.restaurantId)
      .sort();
  }
  return { email, savedIds };
}
