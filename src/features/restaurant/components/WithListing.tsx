import type { Bilingual, Restaurant } from '@cheap-eats/domain';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceRef } from '@app/navigation/routes';
import Loading from '@components/Loading';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import StateMessage from '@components/StateMessage';
import { useLoadFailure } from '@features/browse';
import { useCityData, type CityData } from '@features/catalog';
import { selectSaves } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';

export interface Listing {
  restaurant: Restaurant;
  datasetVersion: number;
  notice: Bilingual | null;
}

interface WithListingProps {
  place: PlaceRef;
  content: ComponentType<Listing>;
}

function findListing(data: CityData, id: string): Listing | undefined {
  const row = data.status === 'ready' ? data.index.rowOf(id) : undefined;
  if (data.status !== 'ready' || row === undefined) {
    return undefined;
  }
  return {
    restaurant: data.index.restaurantAt(row),
    datasetVersion: data.index.version,
    notice: data.notice,
  };
}

/** Loads a place's city, and stands in for the content until the place is found. */
const WithListing = ({ place, content: Content }: WithListingProps) => {
  const { t } = useTranslation(['restaurant', 'browse']);
  const { goBack, navigate } = useNavigation();
  const data = useCityData(place.cityId);
  const failure = useLoadFailure(data);
  const listing = useMemo(
    () => findListing(data, place.restaurantId),
    [data, place.restaurantId],
  );
  const save = useAppSelector(state =>
    selectSaves(state).get(place.restaurantId),
  );

  if (listing) {
    return <Content {...listing} />;
  }
  // Another phone may have saved it from a newer version than this phone's download.
  const isTooNew =
    data.status === 'ready' && save && save.datasetVersion > data.index.version;
  const absence = isTooNew
    ? {
        title: t('missing.outdated'),
        action: {
          label: t('browse:offlineCities'),
          onPress: () => navigate('OfflineCities'),
        },
      }
    : { title: t('missing.delisted'), body: t('missing.delistedBody') };
  return (
    <Screen>
      <ScreenHeader onBack={goBack} />
      {data.status === 'loading' ? (
        <Loading label={t('browse:loading')} />
      ) : (
        <StateMessage icon={MapPinOff} {...(failure ?? absence)} />
      )}
    </Screen>
  );
};

export default WithListing;
