import { searchCities } from '@cheap-eats/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { RootState } from '@app/store';
import { selectCities, selectCurrentCity } from '@features/cities';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatSize } from '../formatSize';
import { selectOfflinePack } from '../offlinePack';
import {
  cityRows,
  prefectureSections,
  section,
  type PackListItem,
} from '../packListItems';
import { selectBytesUsed } from '../selectors';

const INTRO: PackListItem = { kind: 'intro', key: 'intro' };

const selectCitiesOnPhone = (state: RootState) =>
  selectCities(state).filter(
    city => selectOfflinePack(state, city).state !== 'none',
  );

export function usePackListItems(query: string): PackListItem[] {
  const { t } = useTranslation('packs');
  const language = useLanguage();
  const cities = useAppSelector(selectCities);
  const current = useAppSelector(selectCurrentCity);
  const onPhone = useAppSelector(selectCitiesOnPhone, shallowEqual);
  const bytes = useAppSelector(state => selectBytesUsed(state, 'kept'));

  return useMemo(() => {
    if (query !== '') {
      return cityRows('found', searchCities(cities, query));
    }
    const size = formatSize(bytes);
    const suggested =
      current.restaurantCount > 0 && !onPhone.includes(current)
        ? [current]
        : [];
    return [
      ...(onPhone.length === 0 ? [INTRO] : []),
      ...section('phone', t('onThisPhone', { size }), onPhone),
      ...section('current', t('currentCity'), suggested),
      ...prefectureSections(cities, city =>
        language === 'ja' ? city.prefectureJa : city.prefectureEn,
      ),
    ];
  }, [t, language, cities, current, onPhone, bytes, query]);
}
