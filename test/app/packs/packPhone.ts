import { launch } from '@app/launch';
import { cityChosen, refreshCities, selectCity } from '@features/cities';
import { readPackIndex } from '@features/packs/install/installPack';
import { selectOfflinePack } from '@features/packs/offlinePack';
import { cityViewed } from '@features/packs/packsSlice';
import { downloadCity } from '@features/packs/requestPack';
import { makeRestaurant } from '../../support/restaurants.ts';
import { createPackServer } from '../fakes/publishedFiles.ts';
import { createFakeServices } from '../fakeServices.ts';

/** Lets all work finish that waits on no timer. Needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** The app without its screens, beside a server of packs. */
export function createPackPhone() {
  const services = createFakeServices();
  const server = createPackServer(services);
  let app = launch(services);

  const phone = {
    services,
    server,
    store: () => app.store,
    state: () => app.store.getState(),
    async dispatch(action) {
      app.store.dispatch(action);
      await settle();
    },
    async restart(files = services.files) {
      app.stop();
      app = launch({ ...services, files });
      await settle();
    },
    async connect(connection) {
      services.connection.set(connection);
      await settle();
    },
    async waitAMinute() {
      services.clock.advance(60_000);
      await jest.advanceTimersByTimeAsync(60_000);
    },
    /** Publishes a city of one place, and lets the phone hear of it. */
    async publish(cityId, priceYen, options?) {
      const place = makeRestaurant({ cityId, priceYen });
      const zip = server.publish(cityId, [place], options);
      await phone.dispatch(refreshCities());
      return zip;
    },
    download: cityId => phone.dispatch(downloadCity(cityId)),
    async view(cityId) {
      await phone.dispatch(cityChosen(cityId));
      await phone.dispatch(cityViewed(cityId));
    },
    pack: cityId =>
      selectOfflinePack(phone.state(), selectCity(phone.state(), cityId)),
    fault: cityId => phone.state().packs.transfers[cityId]?.fault?.reason,
    /** The price in the files that the pointer names. */
    async priceOnDisk(cityId) {
      const pack = phone.state().packs.installed[cityId];
      const index = await readPackIndex(services.files, pack);
      return index.restaurantAt(0).priceYen;
    },
    /** Each pack folder and download on the disk, without its hash. */
    onDisk: () =>
      [
        ...new Set(
          [...services.files.disk.keys()].map(path =>
            path
              .split('/')
              .slice(0, 3)
              .join('/')
              .replace(/-[\da-f]{8}/, ''),
          ),
        ),
      ].sort(),
  };
  return phone;
}
