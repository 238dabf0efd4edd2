import type { LatLng } from '@cheap-eats/domain';
import { inMatsue } from './places/map.ts';
import { button, chooseCity, openTab, placeRow } from './support/browse.ts';
import { expect, test, type Phone } from './support/index.ts';
import { mapOf } from './support/map.ts';

/** Opens Matsue standing at a position, and uses all that depends on it. */
async function browseFrom(phone: Phone, position: LatLng) {
  const { page } = phone;
  const map = mapOf(page);
  await map.expectStreets();
  await chooseCity(page, 'Matsue');
  await map.pin('map-udon');
  await map.expectStreets();

  await phone.moveTo(position);
  await phone.restart();
  await button(page, 'Got it').tap();
  await button(page, 'Locate me').tap();
  await map.expectCenter(position);
  await map.expectStreets();
  await map.longPress(position);
  await openTab(page, 'List');
  await placeRow(page, 'Lakeside Udon').tap();
  await button(page, 'Save').tap();
  await button(page, 'Show on map').tap();
  await map.pin(pin => pin.isSelected);
}

const sentBy = ({ requests }: Phone) =>
  requests
    .map(request =>
      JSON.stringify([
        request.method(),
        request.url(),
        request.headers(),
        request.postData(),
      ]),
    )
    .sort();

test('the position reaches no storage', async ({ openPhone }) => {
  const position = { lat: 35.47777, lng: 133.07777 };
  const phone = await openPhone();
  await browseFrom(phone, position);

  const stored = JSON.stringify([
    await phone.context.storageState({ indexedDB: true }),
    await phone.page.evaluate(() => ({ ...sessionStorage })),
  ]);

  expect(stored).toContain('Lakeside Udon');
  expect(stored.match(/35\.47[78]|133\.07[78]/g)).toBeNull();
});

test('two positions 5 km apart in one city cause identical requests', async ({
  openPhone,
}) => {
  test.slow();
  const north = await openPhone();
  await browseFrom(north, inMatsue(2500, 0));
  await north.page.close();
  const south = await openPhone();
  await browseFrom(south, inMatsue(-2500, 0));

  expect(sentBy(north).join()).toContain('/cities/matsue/pack');
  expect(sentBy(south)).toEqual(sentBy(north));
});
