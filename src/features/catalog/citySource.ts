import type { City, CityIndex } from '@cheap-eats/domain';
import type { RootState } from '@app/store';
import { selectCity } from '@features/cities';
import { selectIsOnline } from '@features/device';
import {
  isOutdated,
  selectInstalledPack,
  type InstalledPack,
} from '@features/packs';

export interface LoadedCity {
  index: CityIndex;
  /** Absent when it came from the API. */
  pack?: InstalledPack;
}

/** An outdated pack that was merely cached. A download waits for Update instead. */
export const isStale = (pack?: InstalledPack, city?: City) =>
  pack?.root === 'cache' && city !== undefined && isOutdated(pack, city);

/** The pack to read a city from. A stale one gives way to the API. */
export function selectPackToRead(state: RootState, cityId: string) {
  const pack = selectInstalledPack(state, cityId);
  const city = selectCity(state, cityId);
  return isStale(pack, city) && selectIsOnline(state) ? undefined : pack;
}

/** Which edition of a city the screens should show. */
export function selectWantedEdition(state: RootState, cityId: string) {
  const release = selectPackToRead(state, cityId)?.release;
  const city = selectCity(state, cityId);
  return {
    version: release?.version ?? city?.datasetVersion ?? 0,
    sha256: release?.sha256 ?? city?.packSha256,
    isOnPhone: release !== undefined,
  };
}

export type Edition = ReturnType<typeof selectWantedEdition>;

export const isUpToDate = ({ index, pack }: LoadedCity, wanted: Edition) =>
  pack
    ? pack.release.sha256 === wanted.sha256
    : index.version >= wanted.version;
