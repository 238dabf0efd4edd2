import type { Runtime } from '@app/store';
import { selectCurrentCityId } from '@features/cities';
import { shelfOf } from './CityShelf';

/** Asks for a chosen city at once, so that it travels while the screens are drawn. */
export const startCatalog = ({ store, watch }: Runtime) =>
  watch(selectCurrentCityId, cityId => shelfOf(store).refresh(cityId));
