import type { Restaurant } from '@cheap-eats/domain';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import PillButton from '@components/PillButton';
import { removeSave, savePlace, selectSaves } from '@features/sync';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import FilledHeart from './FilledHeart';
import HeartButton from './HeartButton';

interface SaveButtonProps {
  restaurant: Restaurant;
  /** The version of the city that the restaurant was read from. */
  datasetVersion: number;
  /** A labelled pill for a header, or a bare heart for a card. */
  look?: 'pill' | 'heart';
}

const SaveButton = ({
  restaurant,
  datasetVersion,
  look = 'heart',
}: SaveButtonProps) => {
  const { t } = useTranslation('saved');
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state =>
    selectSaves(state).has(restaurant.id),
  );
  const toggle = () =>
    dispatch(
      isSaved
        ? removeSave(restaurant.id)
        : savePlace(restaurant, datasetVersion),
    );

  if (look === 'heart') {
    return (
      <HeartButton place={restaurant} isSaved={isSaved} onPress={toggle} />
    );
  }
  return (
    <PillButton
      small
      tone="translucent"
      icon={isSaved ? FilledHeart : Heart}
      label={t(isSaved ? 'unsave' : 'save')}
      onPress={toggle}
    />
  );
};

export default SaveButton;
