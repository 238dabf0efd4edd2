import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { selectCityHere, selectCurrentCity } from '@features/cities';
import { useLocate } from '@features/location';
import { useNames } from '@features/preferences';
import { useAppSelector, useAppStore } from '@hooks/useStore';
import { notify } from '@utils/notify';
import { useFloatingSurface } from '../hooks/useFloatingSurface';
import { goToUser } from '../mapActions';

const SIZE = 48;

const LocateButton = () => {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const surface = useFloatingSurface();
  const store = useAppStore();
  const locate = useLocate();
  const city = useNames(useAppSelector(selectCurrentCity)).primary;
  const [isLooking, setLooking] = useState(false);

  async function goHere() {
    setLooking(true);
    const position = await locate();
    setLooking(false);
    const cityHere = selectCityHere(store.getState());
    if (position && cityHere) {
      store.dispatch(goToUser(position, cityHere.id));
    } else if (position) {
      notify(t('outsideCities', { city }));
    }
  }

  return (
    <Touchable
      aria-label={t('locate')}
      aria-busy={isLooking}
      onPress={goHere}
      style={[styles.button, surface]}
    >
      {isLooking ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon glyph={LocateFixed} color="primary" size={24} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    margin: spacing.xs,
    borderRadius: radius.pill,
  },
});

export default LocateButton;
