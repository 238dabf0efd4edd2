import { useNavigation } from '@react-navigation/native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StateMessageProps } from '@components/StateMessage';
import type { CityData } from '@features/catalog';

/** Why a city could not be loaded, and what to do about it. */
export function useLoadFailure(data: CityData): StateMessageProps | null {
  const { t } = useTranslation(['browse', 'common']);
  const { navigate } = useNavigation();

  switch (data.status) {
    case 'offline':
      return {
        icon: WifiOff,
        title: t('empty.offline'),
        body: t('downloadHint'),
        action: {
          label: t('offlineCities'),
          onPress: () => navigate('OfflineCities'),
        },
      };
    case 'failed':
      return {
        icon: CloudAlert,
        title: t('empty.failed'),
        body: t('empty.failedBody'),
        action: { label: t('common:retry'), onPress: data.retry },
      };
    case 'needsAppUpdate':
      return {
        icon: CircleArrowUp,
        title: t('empty.needsAppUpdate'),
        body: t('empty.needsAppUpdateBody'),
      };
    default:
      return null;
  }
}
