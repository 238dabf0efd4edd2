import { toMinutes, type TimeSpan } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@app/theme';
import Text from '@components/Text';

interface HoursRowProps {
  label: string;
  spans: TimeSpan[];
  highlighted?: boolean;
}

const HoursRow = ({ label, spans, highlighted }: HoursRowProps) => {
  const { t } = useTranslation('restaurant');
  const { colors } = useTheme();
  const variant = highlighted ? 'captionStrong' : 'caption';
  const times = [...spans]
    .sort((a, b) => toMinutes(a.open) - toMinutes(b.open))
    .map(({ open, close }) =>
      open === '00:00' && close === open
        ? t('hours.allDay')
        : `${open}–${close}`,
    );
  return (
    <View
      accessible
      style={[
        styles.row,
        highlighted && { backgroundColor: colors.primaryTint },
      ]}
    >
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} style={styles.times}>
        {times.join(', ') || t('hours.closed')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  times: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default HoursRow;
