import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import type { StateMessageProps } from '@components/StateMessage';
import { filtersReset } from '@features/filters';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { searchChanged, selectSearchText } from '../browseSlice';
import { useLoadFailure } from './useLoadFailure';
import { useMatches } from './useMatches';

/** Why there is nothing to show, and what to do. Null while loading, or when there is. */
export function useEmptyReason(): StateMessageProps | null {
  const { t } = useTranslation('browse');
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectSearchText);
  const { data, rows, hiddenCount } = useMatches();
  const failure = useLoadFailure(data);

  if (data.status === 'empty') {
    return {
      icon: MapPinOff,
      title: t('empty.noPlaces'),
      body: t('empty.noPlacesBody'),
      action: {
        label: t('empty.otherCity'),
        onPress: () => navigate('CityPicker'),
      },
    };
  }
  if (data.status !== 'ready') {
    return failure;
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
