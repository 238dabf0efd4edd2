import { boxHolds, type Pin } from '@cheap-eats/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { floatingShadow } from '@app/theme';
import PillButton from '@components/PillButton';
import { selectCurrentCity } from '@features/cities';
import { useNames } from '@features/preferences';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { MIN_ZOOM } from '@services/mapView';
import { boxBetween, cameraFitting, clearBox, type Frame } from '../framing';
import { switchCityInPlace } from '../mapActions';
import { cameraGlided } from '../mapSlice';
import { nearestOf, type Matches } from '../matches';
import { selectCamera, selectCityPannedTo } from '../selectors';

/** Within this, the view keeps where it was looking, so that the user keeps their bearings. */
const NEARBY_METERS = 1500;

interface MapOfferProps {
  matches: Matches;
  pins: Pin[];
  frame: Frame;
}

/** The way on from a part of the map that has no pins. */
const MapOffer = ({ matches: { index, rows }, pins, frame }: MapOfferProps) => {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const camera = useAppSelector(selectCamera);
  const currentCity = useAppSelector(selectCurrentCity);
  const otherCity = useAppSelector(selectCityPannedTo);
  const city = useNames(otherCity ?? currentCity).primary;

  if (otherCity) {
    return (
      <PillButton
        small
        icon={ArrowLeftRight}
        label={t('switchCity', { city })}
        onPress={() => dispatch(switchCityInPlace(otherCity.id))}
        style={styles.offer}
      />
    );
  }

  const clear = clearBox(camera, frame);
  const isBare = frame.width > 0 && !pins.some(pin => boxHolds(clear, pin));
  if (!isBare || !index || rows.length === 0) {
    return null;
  }
  const showNearest = () => {
    const place = nearestOf(index, rows, camera.center);
    if (place) {
      const from = place.meters < NEARBY_METERS ? camera.center : place;
      const zooms = { min: MIN_ZOOM, max: camera.zoom };
      const view = cameraFitting(boxBetween(from, place), frame, zooms);
      dispatch(cameraGlided(view));
    }
  };
  return (
    <PillButton
      small
      tone="outline"
      icon={MapPin}
      label={t('showNearest')}
      onPress={showNearest}
      style={styles.offer}
    />
  );
};

const styles = StyleSheet.create({
  offer: { ...floatingShadow, alignSelf: 'center', maxWidth: '100%' },
});

export default MapOffer;
