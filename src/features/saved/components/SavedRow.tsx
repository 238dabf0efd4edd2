import type { CityIndex, SavedPlace } from '@cheap-eats/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '@app/theme';
import CardSlice from '@components/CardSlice';
import { PlaceRow } from '@features/places';
import { useRemoveWithUndo } from '../hooks/useRemoveWithUndo';
import { lookUpSave } from '../savedItems';
import HeartButton from './HeartButton';
import RemovePanel from './RemovePanel';

const SWIPE_TO_REMOVE_POINTS = 110;

const renderRemovePanel = () => <RemovePanel />;

interface SavedRowProps {
  save: SavedPlace;
  /** Absent when the city is neither loaded nor on the phone. */
  city: CityIndex | undefined;
  first: boolean;
  last: boolean;
}

const SavedRow = ({ save, city, first, last }: SavedRowProps) => {
  const { t } = useTranslation('saved');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const remove = useRemoveWithUndo(save);
  const { place, isDelisted } = useMemo(
    () => lookUpSave(save, city),
    [save, city],
  );
  const { cityId, restaurantId } = save;

  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a press.
  const isSwiped = useRef(false);

  // The list hands a swiped-away row on to another place.
  useLayoutEffect(() => {
    if (isSwiped.current) {
      isSwiped.current = false;
      swipeable.current?.reset();
    }
  }, [save]);

  function open() {
    if (!isSwiped.current) {
      navigation.navigate('Restaurant', { cityId, restaurantId });
    }
  }

  return (
    <CardSlice first={first} last={last}>
      <Swipeable
        ref={swipeable}
        rightThreshold={SWIPE_TO_REMOVE_POINTS}
        renderRightActions={renderRemovePanel}
        childrenContainerStyle={{ backgroundColor: colors.card }}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableClose={() => (isSwiped.current = false)}
        onSwipeableOpen={remove}
      >
        <PlaceRow
          place={place}
          status={isDelisted ? t('delisted') : undefined}
          accessory={<HeartButton isSaved place={place} onPress={remove} />}
          accessibilityActions={[{ name: 'remove', label: t('remove') }]}
          onAccessibilityAction={remove}
          onPress={open}
        />
      </Swipeable>
    </CardSlice>
  );
};

export default memo(SavedRow);
