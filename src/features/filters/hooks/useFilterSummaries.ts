import { DEFAULT_FILTERS, type FilterState } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { formatYen } from '@utils/format';
import { useDayName } from './useDayName';

/** A chip for each filter, with the active ones first so that none hides off screen. */
export function useFilterSummaries(filters: FilterState) {
  const { t } = useTranslation(['filters', 'places']);
  const dayName = useDayName();
  const { openAt, maxPrice, mealTime, categories, maxWalkMinutes } = filters;
  const [category, ...moreCategories] = categories;
  const more = moreCategories.length > 0 ? ` +${moreCategories.length}` : '';

  const summaries: { label: string; active: boolean }[] = [
    {
      label: t('upTo', { price: formatYen(maxPrice) }),
      active: maxPrice !== DEFAULT_FILTERS.maxPrice,
    },
    {
      label: mealTime === 'any' ? t('anyMeal') : t(`meal.${mealTime}`),
      active: mealTime !== 'any',
    },
    {
      label: category ? t(`places:category.${category}`) + more : t('anyFood'),
      active: category !== undefined,
    },
  ];
  if (openAt) {
    const day = dayName(openAt.date);
    const label = t('openAtMoment', { day, time: openAt.time });
    summaries.unshift({ label, active: true });
  }
  if (maxWalkMinutes) {
    const label = t('withinWalk', { minutes: maxWalkMinutes });
    summaries.push({ label, active: true });
  }
  return [
    ...summaries.filter(summary => summary.active),
    ...summaries.filter(summary => !summary.active),
  ];
}
