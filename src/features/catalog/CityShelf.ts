import { shallowEqual } from 'react-redux';
import type { AppStore } from '@app/store';
import {
  isUpToDate,
  selectWantedEdition,
  type Edition,
  type LoadedCity,
} from './citySource';
import { loadCity, type LoadFailure } from './loadCity';

/** How many cities that no screen uses stay loaded, for a quick way back. */
const IDLE_CITY_LIMIT = 2;

/** The loaded cities. They stay out of Redux, which would walk and freeze them. */
class CityShelf {
  private entries: ReadonlyMap<string, LoadedCity | LoadFailure> = new Map();
  private readonly loading = new Map<string, Edition>();
  /** How many screens use each city, from the least recently used. */
  private readonly users = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly store: AppStore) {}

  snapshot = () => this.entries;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Keeps a city in memory until the returned function is called. */
  hold(cityId: string) {
    this.countUsers(cityId, 1);
    return () => this.countUsers(cityId, -1);
  }

  /** Loads the wanted edition, unless it is here or on its way. A failure replaces no data. */
  async refresh(cityId: string) {
    const wanted = this.wanted(cityId);
    const loaded = this.loaded(cityId);
    if (loaded && isUpToDate(loaded, wanted)) {
      return;
    }
    const coming = this.loading.get(cityId);
    // The API always answers with its latest, so a second download would add nothing.
    const isDownloading = coming?.isOnPhone === false && !wanted.isOnPhone;
    if (isDownloading || shallowEqual(coming, wanted)) {
      return;
    }
    this.loading.set(cityId, wanted);
    const outcome = await this.store.dispatch(loadCity(cityId));
    if (this.loading.get(cityId) === wanted) {
      this.loading.delete(cityId);
      const isLoaded = typeof outcome === 'object';
      this.put(cityId, isLoaded ? outcome : (this.loaded(cityId) ?? outcome));
      if (!shallowEqual(this.wanted(cityId), wanted)) {
        this.refresh(cityId);
      }
    }
  }

  /** Forgets a failure first, so that the screens show the new attempt. */
  retry(cityId: string) {
    this.put(cityId, this.loaded(cityId));
    this.refresh(cityId);
  }

  private wanted(cityId: string) {
    return selectWantedEdition(this.store.getState(), cityId);
  }

  private loaded(cityId: string) {
    const entry = this.entries.get(cityId);
    return typeof entry === 'object' ? entry : undefined;
  }

  private countUsers(cityId: string, change: number) {
    const count = (this.users.get(cityId) ?? 0) + change;
    this.users.delete(cityId);
    this.users.set(cityId, count);
  }

  private put(cityId: string, entry: LoadedCity | LoadFailure | undefined) {
    const entries = new Map(this.entries);
    if (entry) {
      entries.set(cityId, entry);
    } else {
      entries.delete(cityId);
    }
    [...this.users]
      .filter(([id, count]) => count === 0 && entries.has(id))
      .slice(0, -IDLE_CITY_LIMIT)
      .forEach(([id]) => entries.delete(id));
    this.entries = entries;
    this.listeners.forEach(listener => listener());
  }
}

const shelves = new WeakMap<AppStore, CityShelf>();

/** One shelf serves every screen, for as long as the store lives. */
export function shelfOf(store: AppStore) {
  const shelf = shelves.get(store) ?? new CityShelf(store);
  shelves.set(store, shelf);
  return shelf;
}
