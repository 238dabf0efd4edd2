import type { CityIndex } from '@cheap-eats/domain';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@hooks/useStore';
import { stopAll } from '@utils/stopAll';
import { selectPackToRead } from '../citySource';
import { useCityShelf } from './useCityShelf';

/** Every loaded city, joined by those asked for that are on the phone. It never asks the network. */
export function useCityIndexes(
  cityIds: readonly string[],
): ReadonlyMap<string, CityIndex> {
  const shelf = useCityShelf();
  const packs = useAppSelector(
    state => cityIds.flatMap(cityId => selectPackToRead(state, cityId) ?? []),
    shallowEqual,
  );
  useEffect(() => {
    const onPhone = packs.map(pack => pack.release.cityId);
    onPhone.forEach(cityId => shelf.refresh(cityId));
    return stopAll(...onPhone.map(cityId => shelf.hold(cityId)));
  }, [shelf, packs]);

  const entries = useSyncExternalStore(shelf.subscribe, shelf.snapshot);
  return useMemo(
    () =>
      new Map(
        [...entries].flatMap(([cityId, entry]) =>
          typeof entry === 'object' ? [[cityId, entry.index]] : [],
        ),
      ),
    [entries],
  );
}
