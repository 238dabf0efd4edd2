import { searchCities } from '@cheap-eats/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { RootState } from '@app/store';
import { selectCities } from '@features/cities';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatSize } from '../formatSize';
import {
  cityRows,
  prefectureSections,
  type PackListItem,
} from '../packListItems';
import { selectOfflinePack } from '../offlinePack';
import { selectBytesUsed } from '../selectors';

const selectCitiesOnPhone = (state: RootState) =>
  selectCities(state).filter(
    city => selectOfflinePack(state, city).state !== 'none',
  );

export function usePackListItems(query: string): PackListItem[] {
  const { t } = useTranslation('packs');
  const language = useLanguage();
  const cities = useAppSelector(selectCities);
  const onPhone = useAppSelector(selectCitiesOnPhone, shallowEqual);
  const bytes = useAppSelector(state => selectBytesUsed(state, 'kept'));
  const title = t('onThisPhone', { size: formatSize(bytes) });

  return useMemo(() => {
    if (query !== '') {
      return cityRows('found', searchCities(cities, query));
    }
    return [
      onPhone.length > 0
        ? { kind: 'title', key: 'phone', title }
        : { kind: 'intro', key: 'intro' },
      ...cityRows('phone', onPhone),
      ...prefectureSections(cities, city =>
        language === 'ja' ? city.prefectureJa : city.prefectureEn,
      ),
    ];
  }, [cities, language, onPhone, query, title]);
}
