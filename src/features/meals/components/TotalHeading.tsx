import { daysBetween } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import SectionTitle from '@components/SectionTitle';
import Text from '@components/Text';
import { selectToday } from '@features/device';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatDate, formatYen, joinParts } from '@utils/format';
import type { Total } from '../logItems';

const RECENT_DAYS = ['today', 'yesterday'] as const;

interface TotalHeadingProps {
  total: Total;
}

const TotalHeading = ({
  total: { kind, date, meals, yen },
}: TotalHeadingProps) => {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const today = useAppSelector(selectToday);

  if (kind === 'day') {
    const recent = RECENT_DAYS[daysBetween(date, today)];
    const day = recent
      ? t(recent)
      : formatDate(date, 'dayWithWeekday', language);
    return <SectionTitle>{joinParts([day, formatYen(yen)])}</SectionTitle>;
  }
  return (
    <View accessible role="heading" style={styles.month}>
      <Text variant="heading">{formatDate(date, 'month', language)}</Text>
      <Text variant="label" color="quietText">
        {joinParts([t('count', { count: meals }), formatYen(yen)])}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
});

export default TotalHeading;
