import type { PlainDate } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { selectToday } from '@features/device';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatDate } from '@utils/format';

export function useDayName() {
  const { t } = useTranslation('filters');
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  return (date: PlainDate) =>
    date === today ? t('today') : formatDate(date, 'dayWithWeekday', language);
}
