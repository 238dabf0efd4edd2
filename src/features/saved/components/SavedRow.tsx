import type { CityIndex, SavedPlace } from '@cheap-eats/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import CardSlice from '@components/CardSlice';
import { PlaceRow } from '@features/places';
import { useRemoveWithUndo } from '../hooks/useRemoveWithUndo';
import { lookUpSave } from '../savedItems';
import HeartButton from './HeartButton';
import SwipeToRemove from './SwipeToRemove';

interface SavedRowProps {
  save: SavedPlace;
  /** Absent when the city is neither loaded nor on the phone. */
  city: CityIndex | undefined;
  first: boolean;
  last: boolean;
}

const SavedRow = ({ save, city, first, last }: SavedRowProps) => {
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  const remove = useRemoveWithUndo(save);
  const { place, isDelisted } = useMemo(
    () => lookUpSave(save, city),
    [save, city],
  );
  const { cityId, restaurantId } = save;

  // With a mouse, the end of a swipe also counts as a press.
  const isSwiping = useRef(false);

  function open() {
    if (!isSwiping.current) {
      navigation.navigate('Restaurant', { cityId, restaurantId });
    }
  }

  return (
    <CardSlice first={first} last={last}>
      <SwipeToRemove
        onSwiping={value => (isSwiping.current = value)}
        onRemove={remove}
      >
        <PlaceRow
          place={place}
          status={isDelisted ? t('delisted') : undefined}
          accessory={<HeartButton isSaved place={place} onPress={remove} />}
          accessibilityActions={[{ name: 'remove', label: t('remove') }]}
          onAccessibilityAction={remove}
          onPress={open}
        />
      </SwipeToRemove>
    </CardSlice>
  );
};

export default memo(SavedRow);
