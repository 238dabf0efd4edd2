import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@hooks/useStore';
import { selectSyncStatus } from '../syncStatus';

const troubleIcons = {
  offline: CloudOff,
  retrying: CloudAlert,
  ended: CircleAlert,
};

/** How sync stands, as an icon and one sentence. */
export function useSyncSummary() {
  const { t } = useTranslation('sync');
  const { phase, waiting, refused } = useAppSelector(selectSyncStatus);
  if (phase === 'syncing') {
    return { icon: RefreshCw, message: t('status.syncing') };
  }
  if (phase === 'idle' || phase === 'off') {
    return refused > 0
      ? { icon: CloudAlert, message: t('status.refused', { count: refused }) }
      : { icon: CloudCheck, message: t('status.synced') };
  }
  const message =
    waiting > 0
      ? t(`status.${phase}Waiting`, { count: waiting })
      : t(`status.${phase}`);
  return { icon: troubleIcons[phase], message };
}
