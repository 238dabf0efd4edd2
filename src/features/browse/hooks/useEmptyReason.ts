import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { filtersReset } from '@features/filters';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import type { Action } from '@utils/action';
import { searchChanged, selectSearchText } from '../browseSlice';
import { useMatches } from './useMatches';

interface EmptyReason {
  icon: LucideIcon;
  title: string;
  body?: string;
  action?: Action;
}

/** Why there is nothing to show, and what to do. Null while loading, or when there is. */
export function useEmptyReason(): EmptyReason | null {
  const { t } = useTranslation(['browse', 'common']);
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectSearchText);
  const { data, rows, hiddenCount } = useMatches();

  switch (data.status) {
    case 'loading':
      return null;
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
    case 'empty':
      return {
        icon: MapPinOff,
        title: t('empty.noPlaces'),
        body: t('empty.noPlacesBody'),
        action: {
          label: t('empty.otherCity'),
          onPress: () => navigate('CityPicker'),
        },
      };
    case 'needsAppUpdate':
      return {
        icon: CircleArrowUp,
        title: t('empty.needsAppUpdate'),
        body: t('empty.needsAppUpdateBody'),
      };
  }
  if (rows.length > 0) {
    return null;
  }
  if (text && hiddenCount === 0) {
    return {
      icon: SearchX,
      title: t('empty.notFound', { text }),
      body: t('empty.notFoundBody'),
      action: {
        label: t('empty.clearSearch'),
        onPress: () => dispatch(searchChanged(null)),
      },
    };
  }
  return {
    icon: SlidersHorizontal,
    title: t('empty.noMatch'),
    body: text ? t('empty.hidden', { count: hiddenCount, text }) : undefined,
    action: {
      label: t('empty.reset'),
      onPress: () => dispatch(filtersReset()),
    },
  };
}
