import type { City } from '@cheap-eats/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import Banner from '@components/Banner';
import { cityEntered, cityOfferDeclined } from '@features/cities';
import { useNames } from '@features/preferences';
import { useAppDispatch } from '@hooks/useStore';

interface CityOfferProps {
  city: City;
}

const CityOffer = ({ city }: CityOfferProps) => {
  const { t } = useTranslation('browse');
  const dispatch = useAppDispatch();
  const name = useNames(city).primary;
  return (
    <Banner
      icon={Navigation}
      message={t('offer.message', { city: name })}
      action={{
        label: t('offer.accept', { city: name }),
        onPress: () => dispatch(cityEntered(city.id)),
      }}
      onDismiss={() => dispatch(cityOfferDeclined())}
    />
  );
};

export default CityOffer;
