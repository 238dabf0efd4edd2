import {
  DEFAULT_FILTERS,
  MEAL_TIMES,
  WALK_LIMITS,
  type FilterState,
} from '@cheap-eats/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import PillButton from '@components/PillButton';
import SectionTitle from '@components/SectionTitle';
import SegmentedControl from '@components/SegmentedControl';
import Sheet from '@components/Sheet';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { filtersChanged, selectFilters, withChange } from '../filtersSlice';
import BudgetSlider from './BudgetSlider';
import CategoryChoices from './CategoryChoices';
import WhenChoice from './WhenChoice';

export interface FiltersSheetProps {
  countMatches: (filters: FilterState) => number;
  onClose: () => void;
}

/** Edits a draft, which only Apply keeps. */
const FiltersSheet = ({ countMatches, onClose }: FiltersSheetProps) => {
  const { t } = useTranslation('filters');
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(useAppSelector(selectFilters));
  const edit = (change: Partial<FilterState>) =>
    setDraft(current => withChange(current, change));

  const apply = () => {
    dispatch(filtersChanged(draft));
    onClose();
  };

  const footer = (
    <View style={styles.buttons}>
      <PillButton
        label={t('reset')}
        tone="outline"
        onPress={() => setDraft(DEFAULT_FILTERS)}
        style={styles.reset}
      />
      <PillButton
        label={t('apply', { count: countMatches(draft) })}
        onPress={apply}
        style={styles.apply}
      />
    </View>
  );

  return (
    <Sheet title={t('title')} footer={footer} onClose={onClose}>
      <WhenChoice filters={draft} onChange={edit} />

      <SectionTitle>{t('mealTime')}</SectionTitle>
      <SegmentedControl
        label={t('mealTime')}
        options={(['any', ...MEAL_TIMES] as const).map(value => ({
          value,
          label: t(`meal.${value}`),
        }))}
        value={draft.mealTime}
        onChange={mealTime => edit({ mealTime })}
      />

      <SectionTitle>{t('budget')}</SectionTitle>
      <BudgetSlider
        value={draft.maxPrice}
        onChange={maxPrice => edit({ maxPrice })}
      />

      <SectionTitle>{t('food')}</SectionTitle>
      <CategoryChoices
        chosen={draft.categories}
        onChange={categories => edit({ categories })}
      />

      <SectionTitle>{t('walk')}</SectionTitle>
      <SegmentedControl
        label={t('walk')}
        options={[null, ...WALK_LIMITS].map(minutes => ({
          value: minutes,
          label: minutes ? t('walkMinutes', { minutes }) : t('anyWalk'),
        }))}
        value={draft.maxWalkMinutes}
        onChange={maxWalkMinutes => edit({ maxWalkMinutes })}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  reset: { flexGrow: 1 },
  apply: { flexGrow: 3, flexShrink: 1 },
});

export default FiltersSheet;
