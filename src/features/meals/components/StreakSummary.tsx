import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Icon from '@components/Icon';
import Text from '@components/Text';
import TightSpace from '@components/TightSpace';
import { selectStreak } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import WeekDots from './WeekDots';

interface StreakSummaryProps {
  trailing?: ReactNode;
}

const StreakSummary = ({ trailing }: StreakSummaryProps) => {
  const { t } = useTranslation('meals');
  const { current, longest } = useAppSelector(selectStreak);
  return (
    <TightSpace style={styles.summary}>
      <View style={styles.line}>
        <View
          accessible
          role="img"
          aria-label={t('streak.spoken', { current, longest })}
          style={[styles.line, styles.grow]}
        >
          <Icon glyph={Flame} color="onPrimary" size={34} />
          <Text variant="display" color="onPrimary">
            {current}
          </Text>
          <View style={styles.grow}>
            <Text variant="label" color="onPrimary">
              {t('streak.unit')}
            </Text>
            <Text variant="caption" color="onPrimary">
              {t('streak.longest', { longest })}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      <WeekDots />
    </TightSpace>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
});

export default StreakSummary;
