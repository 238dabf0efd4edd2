import type { City } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { selectConnection } from '@features/device';
import { useNames } from '@features/preferences';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import type { OfflinePack } from '../offlinePack';
import { transferCancelled } from '../packsSlice';
import { downloadCity } from '../requestPack';
import { waitsForWifi } from '../selectors';
import type { packsStrings } from '../strings';

type ActionName = keyof typeof packsStrings.en.actions;

/** The buttons of a city's row, the main one first. */
export function usePackActions(
  city: City,
  { state, transfer }: OfflinePack,
  onDelete: () => void,
) {
  const { t } = useTranslation('packs');
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectConnection);
  const names = useNames(city);

  const button = (name: ActionName, onPress: () => void) => {
    const label = t(`actions.${name}`);
    const spoken = t('actionOn', { action: label, city: names.primary });
    return { label, onPress, 'aria-label': spoken };
  };
  const download = () => dispatch(downloadCity(city.id));
  const cancel = button('cancel', () => dispatch(transferCancelled(city.id)));

  switch (state) {
    case 'none':
      return city.restaurantCount > 0 ? [button('download', download)] : [];
    case 'downloading':
      return waitsForWifi(transfer, connection)
        ? [cancel, button('useMobileData', download)]
        : [cancel];
    case 'failed':
      return [button('retry', download), cancel];
    case 'outdated':
      return [button('update', download), button('delete', onDelete)];
    case 'ready':
      return [button('delete', onDelete)];
  }
}
