import { cityCenter, haversineMeters } from '@cheap-eats/domain';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import Banner from '@components/Banner';
import { selectCurrentCity } from '@features/cities';
import {
  selectLocationFault,
  selectPosition,
  useLocate,
} from '@features/location';
import {
  FAR_AWAY_METERS,
  originChosen,
  originReset,
  selectOrigin,
} from '@features/places';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';

/** Says where distances start, whenever that is not a position in or near the city. */
const OriginBanner = () => {
  const { t } = useTranslation('browse');
  const dispatch = useAppDispatch();
  const locate = useLocate();
  const city = useAppSelector(selectCurrentCity);
  const origin = useAppSelector(selectOrigin);
  const position = useAppSelector(selectPosition);
  const fault = useAppSelector(selectLocationFault);

  if (origin.kind === 'position') {
    const meters = haversineMeters(origin.point, cityCenter(city));
    const action = {
      label: t('origin.useCenter'),
      onPress: () => dispatch(originChosen('center')),
    };
    return meters > FAR_AWAY_METERS ? (
      <Banner icon={Plane} message={t('origin.far')} action={action} />
    ) : null;
  }
  if (origin.kind === 'chosen' || position) {
    return (
      <Banner
        icon={MapPin}
        message={t(`origin.${origin.kind}`)}
        action={{
          label: t('origin.stop'),
          onPress: () => dispatch(originReset()),
        }}
      />
    );
  }
  return fault ? (
    <Banner
      icon={LocateOff}
      message={t('origin.off')}
      action={{ label: t('origin.turnOn'), onPress: locate }}
    />
  ) : (
    <Banner icon={Locate} message={t('origin.locating')} />
  );
};

export default OriginBanner;
