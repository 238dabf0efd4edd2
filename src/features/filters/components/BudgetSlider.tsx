import { BUDGETS, type Budget } from '@cheap-eats/domain';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET, useTheme } from '@app/theme';
import TextButton from '@components/TextButton';
import { formatYen } from '@utils/format';

interface BudgetSliderProps {
  value: Budget;
  onChange: (budget: Budget) => void;
}

const adjustActions = [{ name: 'increment' }, { name: 'decrement' }];

const BudgetSlider = ({ value, onChange }: BudgetSliderProps) => {
  const { t } = useTranslation('filters');
  const { colors } = useTheme();
  // Steps count from 1, because the slider takes a value of 0 as no value.
  const step = BUDGETS.indexOf(value) + 1;
  const moveTo = (next: number) => onChange(BUDGETS[next - 1] ?? value);

  return (
    <View style={styles.budget}>
      {/* The steps are uneven, so the slider counts them, and this wrapper speaks yen. */}
      <View
        accessible
        role="slider"
        aria-label={t('budget')}
        aria-valuemin={Math.min(...BUDGETS)}
        aria-valuemax={Math.max(...BUDGETS)}
        aria-valuenow={value}
        aria-valuetext={t('spokenBudget', { yen: value })}
        accessibilityActions={adjustActions}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(step + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View aria-hidden>
          <Slider
            minimumValue={1}
            maximumValue={BUDGETS.length}
            step={1}
            value={step}
            tapToSeek
            onValueChange={moveTo}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.line}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.labels}>
        {BUDGETS.map(budget => (
          <TextButton
            key={budget}
            label={formatYen(budget)}
            color={budget === value ? 'primary' : 'quietText'}
            onPress={() => onChange(budget)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  budget: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  slider: { minHeight: TOUCH_TARGET, marginHorizontal: spacing.md },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
  },
});

export default BudgetSlider;
