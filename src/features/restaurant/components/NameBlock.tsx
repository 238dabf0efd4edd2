import type { Restaurant } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Text from '@components/Text';
import { useWalk } from '@features/places';
import { useNames } from '@features/preferences';
import { joinParts } from '@utils/format';

interface NameBlockProps {
  restaurant: Restaurant;
}

const NameBlock = ({ restaurant }: NameBlockProps) => {
  const { t } = useTranslation(['restaurant', 'places']);
  const names = useNames(restaurant);
  const { from, distance, time } = useWalk(restaurant);
  return (
    <View style={styles.block}>
      <Text role="heading" variant="title" color="onPrimary">
        {names.primary}
      </Text>
      {names.secondary !== undefined && (
        <Text variant="bodyStrong" color="onPrimary">
          {names.secondary}
        </Text>
      )}
      <Text variant="caption" color="onPrimary">
        {joinParts([
          t(`places:category.${restaurant.category}`),
          t(`from.${from}`, { distance }),
          time?.long,
        ])}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
});

export default NameBlock;
