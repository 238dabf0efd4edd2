import type { City } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { selectConnection } from '@features/device';
import { useNames } from '@features/preferences';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import type { FileRoot } from '@services/files';
import type { Action } from '@utils/action';
import { formatSize } from '../formatSize';
import { isOutdated } from '../records';
import { downloadCity } from '../requestPack';
import {
  selectInstalledPack,
  selectTransfer,
  waitsForWifi,
} from '../selectors';
import { useFaultText } from './useFaultText';

interface PackNotice {
  about: 'prices' | 'streets';
  message: string;
  action?: Action;
}

/** What someone browsing a city should know about its pack, if anything. */
export function usePackNotice(city: City): PackNotice | null {
  const { t } = useTranslation('packs');
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectConnection);
  const pack = useAppSelector(state => selectInstalledPack(state, city.id));
  const transfer = useAppSelector(state => selectTransfer(state, city.id));
  const reason = useFaultText(transfer?.fault);
  const names = useNames(city);
  const facts = { city: names.primary, size: formatSize(city.packSizeBytes) };
  const download = (label: string, root: FileRoot) => ({
    label,
    onPress: () => dispatch(downloadCity(city.id, root)),
  });

  if (connection === 'offline') {
    return null;
  }
  const isWaiting = transfer && waitsForWifi(transfer, connection);
  if (pack?.root === 'kept' && isOutdated(pack, city)) {
    if (reason) {
      return {
        about: 'prices',
        message: t('banner.updateFailed', { reason }),
        action: download(t('actions.retry'), 'kept'),
      };
    }
    return transfer && !isWaiting
      ? { about: 'prices', message: t('banner.updating', facts) }
      : {
          about: 'prices',
          message: t('banner.outdated', facts),
          action: download(t('actions.update'), 'kept'),
        };
  }
  if (!pack && transfer && reason) {
    return {
      about: 'streets',
      message: t('banner.streetsFailed', { reason }),
      action: download(t('actions.retry'), transfer.root),
    };
  }
  if (!pack && isWaiting) {
    return {
      about: 'streets',
      message: t('banner.mobileData', facts),
      action: download(t('actions.useMobileData'), transfer.root),
    };
  }
  return null;
}
