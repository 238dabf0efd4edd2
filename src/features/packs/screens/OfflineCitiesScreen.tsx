import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StackProps } from '@app/navigation/routes';
import type { RootState } from '@app/store';
import { spacing } from '@app/theme';
import Banner from '@components/Banner';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import SearchField from '@components/SearchField';
import {
  refreshCities,
  selectCities,
  selectCityListStatus,
} from '@features/cities';
import { selectIsOnline } from '@features/device';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import CityListPending from '../components/CityListPending';
import PackList from '../components/PackList';

const selectHasCityList = (state: RootState) =>
  selectCityListStatus(state) === 'fresh' ||
  selectCities(state).some(city => city.packSha256 !== null);

const OfflineCitiesScreen = ({ navigation }: StackProps<'OfflineCities'>) => {
  const { t } = useTranslation('packs');
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasCityList = useAppSelector(selectHasCityList);
  const [query, setQuery] = useState('');

  useEffect(() => {
    if (isOnline) {
      dispatch(refreshCities());
    }
  }, [dispatch, isOnline]);

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack}>
        <SearchField
          label={t('search')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      {hasCityList && !isOnline && (
        <Banner
          icon={WifiOff}
          tone="warning"
          message={t('offlineNote')}
          style={styles.banner}
        />
      )}
      {hasCityList ? <PackList query={query.trim()} /> : <CityListPending />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});

export default OfflineCitiesScreen;
