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
  const { goBack } = useNavigation();
  const data = useCityData(place.cityId);
  const failure = useLoadFailure(data);
  const listing = useMemo(
    () => findListing(data, place.restaurantId),
    [data, place.restaurantId],
  );

  if (listing) {
    return <Content {...listing} />;
  }
  const delisted = {
    icon: MapPinOff,
    title: t('missing.delisted'),
    body: t('missing.delistedBody'),
  };
  return (
    <Screen>
      <ScreenHeader onBack={goBack} />
      {data.status === 'loading' ? (
        <Loading label={t('browse:loading')} />
      ) : (
        <StateMessage {...(failure ?? delisted)} />
      )}
    </Screen>
  );
};

export default WithListing;
