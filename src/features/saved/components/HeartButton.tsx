import type { PlaceSummary } from '@cheap-eats/domain';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import IconButton from '@components/IconButton';
import { useNames } from '@features/preferences';
import FilledHeart from './FilledHeart';

interface HeartButtonProps {
  place: PlaceSummary;
  isSaved: boolean;
  onPress: () => void;
}

const HeartButton = ({ place, isSaved, onPress }: HeartButtonProps) => {
  const { t } = useTranslation('saved');
  const name = useNames(place).primary;
  return (
    <IconButton
      icon={isSaved ? FilledHeart : Heart}
      label={t(isSaved ? 'unsaveNamed' : 'saveNamed', { name })}
      tone="link"
      onPress={onPress}
    />
  );
};

export default HeartButton;
