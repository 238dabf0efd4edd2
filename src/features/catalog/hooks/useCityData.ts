import type { Bilingual, CityIndex } from '@cheap-eats/domain';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import {
  refreshCities,
  selectCity,
  selectCurrentCityId,
} from '@features/cities';
import { selectIsOnline } from '@features/device';
import {
  cityViewed,
  selectInstalledPack,
  selectRetryMoment,
} from '@features/packs';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { isStale, selectWantedEdition } from '../citySource';
import { useCityShelf } from './useCityShelf';

export type CityData =
  | {
      status: 'ready';
      index: CityIndex;
      notice: Bilingual | null;
      credits: string[];
      /** The signal went after loading, and a restart would lose this city. */
      offlineWithoutPack: boolean;
      /** A cached copy stands in for newer prices that have not loaded. */
      hasOldPrices: boolean;
    }
  | { status: 'failed'; retry: () => void }
  | { status: 'loading' | 'offline' | 'empty' | 'needsAppUpdate' };

/** Keeps a city loaded and up to date for as long as a screen shows it. */
function useShelfEntry(cityId: string) {
  const shelf = useCityShelf();
  const retryMoment = useAppSelector(selectRetryMoment);
  const wanted = useAppSelector(
    state => selectWantedEdition(state, cityId),
    shallowEqual,
  );
  useEffect(() => shelf.hold(cityId), [shelf, cityId]);
  useEffect(() => {
    shelf.refresh(cityId);
  }, [shelf, cityId, wanted, retryMoment]);
  return useSyncExternalStore(shelf.subscribe, () =>
    shelf.snapshot().get(cityId),
  );
}

/** A city's restaurants: from its pack if there is one, else from the API. */
export function useCityData(cityId: string): CityData {
  const dispatch = useAppDispatch();
  const shelf = useCityShelf();
  const entry = useShelfEntry(cityId);
  const city = useAppSelector(state => selectCity(state, cityId));
  const offlineWithoutPack = useAppSelector(
    state => !selectIsOnline(state) && !selectInstalledPack(state, cityId),
  );

  // Pins come first: only now may the city's streets take the connection.
  const isCurrent = useAppSelector(selectCurrentCityId) === cityId;
  const isViewed = isCurrent && typeof entry === 'object';
  useEffect(() => {
    if (isViewed) {
      dispatch(cityViewed(cityId));
    }
  }, [dispatch, cityId, isViewed]);

  return useMemo(() => {
    if (typeof entry === 'object') {
      const { index, pack } = entry;
      const { notice = null, credits = [] } = pack ?? city ?? {};
      const hasOldPrices = isStale(pack, city);
      return index.size === 0
        ? { status: 'empty' }
        : {
            status: 'ready',
            index,
            notice,
            credits,
            offlineWithoutPack,
            hasOldPrices,
          };
    }
    if (offlineWithoutPack) {
      return { status: 'offline' };
    }
    if (entry === 'failed') {
      const retry = () => {
        dispatch(refreshCities());
        shelf.retry(cityId);
      };
      return { status: 'failed', retry };
    }
    return { status: entry ?? 'loading' };
  }, [dispatch, shelf, cityId, city, entry, offlineWithoutPack]);
}
