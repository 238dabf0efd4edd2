import type { Closure } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import Text from '@components/Text';
import { useLanguage } from '@hooks/useLanguage';
import { formatDate } from '@utils/format';

// Any leap year, so that 29 February can be written.
const SOME_YEAR = 2024;
const ORDINALS = ['n1', 'n2', 'n3', 'n4', 'n5'] as const;

interface ClosureLineProps {
  closure: Closure;
}

const ClosureLine = ({ closure }: ClosureLineProps) => {
  const { t } = useTranslation(['restaurant', 'places']);
  const language = useLanguage();

  function describe() {
    if (closure.kind === 'dates') {
      const from = formatDate(`${SOME_YEAR}-${closure.from}`, 'day', language);
      const to = formatDate(`${SOME_YEAR}-${closure.to}`, 'day', language);
      return from === to
        ? t('closure.date', { from })
        : t('closure.dates', { from, to });
    }
    const weekday = t(`places:weekday.day${closure.day}`);
    const days =
      closure.kind === 'weekday'
        ? t('closure.weekday', { weekday })
        : t('closure.nthWeekday', {
            weekday,
            nth: t(`closure.nth.${ORDINALS[closure.nth - 1] ?? 'last'}`),
          });
    return closure.onHoliday
      ? t(`closure.onHoliday.${closure.onHoliday}`, { closure: days })
      : days;
  }

  return (
    <Text variant="caption" color="quietText">
      {describe()}
    </Text>
  );
};

export default ClosureLine;
