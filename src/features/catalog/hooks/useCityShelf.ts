import type { AppStore } from '@app/store';
import { useAppStore } from '@hooks/useStore';
import { CityShelf } from '../CityShelf';

const shelves = new WeakMap<AppStore, CityShelf>();

/** One shelf serves every screen, for as long as the store lives. */
export function useCityShelf() {
  const store = useAppStore();
  const shelf = shelves.get(store) ?? new CityShelf(store);
  shelves.set(store, shelf);
  return shelf;
}
