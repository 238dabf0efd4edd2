import { PACK_ENTRIES } from '@cheap-eats/domain';
import { useMemo } from 'react';
import { selectCurrentCityId } from '@features/cities';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { folderOf } from '../install/paths';
import { selectInstalledPack } from '../selectors';

/** The current city's streets, once a pack with some is on the phone. */
export function useCityTiles() {
  const { files } = useServices();
  const pack = useAppSelector(state =>
    selectInstalledPack(state, selectCurrentCityId(state)),
  );
  return useMemo(() => {
    if (!pack?.tiles) {
      return null;
    }
    const folder = folderOf(pack);
    const template = `${files.urlOf(folder)}/${PACK_ENTRIES.tiles}`;
    return { ...pack.tiles, key: folder, template };
  }, [files, pack]);
}
