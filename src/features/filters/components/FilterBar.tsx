import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import Chip from '@components/Chip';
import { useAppDispatch, useShownSelector } from '@hooks/useStore';
import {
  countActiveFilters,
  filtersChanged,
  selectFilters,
} from '../filtersSlice';
import { useFilterSummaries } from '../hooks/useFilterSummaries';
import FiltersSheet, { type FiltersSheetProps } from './FiltersSheet';
import ToggleChip from './ToggleChip';

interface FilterBarProps extends Pick<FiltersSheetProps, 'countMatches'> {
  floating?: boolean;
}

const FilterBar = ({ countMatches, floating }: FilterBarProps) => {
  const { t } = useTranslation('filters');
  const dispatch = useAppDispatch();
  const filters = useShownSelector(selectFilters);
  const summaries = useFilterSummaries(filters);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const openSheet = () => setSheetOpen(true);
  const active = countActiveFilters(filters);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={SlidersHorizontal}
          label={active > 0 ? String(active) : t('title')}
          aria-label={active > 0 ? t('activeCount', { active }) : t('title')}
          floating={floating}
          onPress={openSheet}
        />
        <ToggleChip
          label={t('openNow')}
          checked={filters.openNow}
          floating={floating}
          onChange={openNow => dispatch(filtersChanged({ openNow }))}
        />
        {summaries.map(summary => (
          <Chip
            key={summary.label}
            {...summary}
            floating={floating}
            onPress={openSheet}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <FiltersSheet
          countMatches={countMatches}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

export default FilterBar;
