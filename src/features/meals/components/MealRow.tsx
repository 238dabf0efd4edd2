import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import { SampleTag } from '@features/places';
import { useNames } from '@features/preferences';
import type { ShownMeal } from '@features/sync';
import { useFaultMessage } from '@hooks/useFaultMessage';
import { formatYen } from '@utils/format';

interface MealRowProps {
  meal: ShownMeal;
}

const MealRow = ({ meal }: MealRowProps) => {
  const { t } = useTranslation('meals');
  const { navigate } = useNavigation();
  const names = useNames(meal);
  const reason = useFaultMessage(meal.refusal);
  return (
    <Touchable
      testID="meal-row"
      onPress={() => navigate('MealForm', { mealId: meal.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.lead}>
          {names.primary}
        </Text>
        <Text variant="heading">{formatYen(meal.pricePaidYen)}</Text>
      </View>
      <View style={styles.line}>
        <Text
          variant="caption"
          color="quietText"
          numberOfLines={2}
          style={styles.lead}
        >
          {meal.note || names.secondary}
        </Text>
        {meal.sample && <SampleTag />}
      </View>
      {meal.pending && (
        <Text variant="captionStrong" color={reason ? 'primary' : 'warning'}>
          {t(meal.pending, { reason })}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.hair,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  lead: { flexGrow: 1, flexBasis: '55%' },
});

export default memo(MealRow);
