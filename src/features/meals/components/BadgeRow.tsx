import { japanDate, type Badge } from '@cheap-eats/domain';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@app/theme';
import Gradient from '@components/Gradient';
import Icon from '@components/Icon';
import ProgressBar from '@components/ProgressBar';
import Text from '@components/Text';
import { useLanguage } from '@hooks/useLanguage';
import { formatDate } from '@utils/format';

const MEDAL_SIZE = 56;

const glyphs = {
  first_meal: Utensils,
  streak_7: Flame,
  under_500: Coins,
  five_cities: TrainFront,
};

interface BadgeRowProps {
  badge: Badge;
}

const BadgeRow = ({
  badge: { code, earnedAt, progress, goal },
}: BadgeRowProps) => {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const { colors } = useTheme();
  const title = t(`badges.${code}.title`);
  const date =
    earnedAt && formatDate(japanDate(Date.parse(earnedAt)), 'full', language);

  return (
    <View style={styles.row}>
      {date ? (
        <Gradient tone="brand" style={styles.medal}>
          <Icon glyph={glyphs[code]} color="onPrimary" size={28} />
        </Gradient>
      ) : (
        <View style={[styles.medal, { backgroundColor: colors.track }]}>
          <Icon glyph={glyphs[code]} color="quietText" size={28} />
        </View>
      )}
      <View style={styles.lines}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="quietText">
          {t(`badges.${code}.rule`)}
        </Text>
        {!date && <ProgressBar label={title} progress={progress / goal} />}
        <Text variant="captionStrong" color={date ? 'positive' : 'quietText'}>
          {date
            ? t('badges.earnedOn', { date })
            : t('badges.progress', { progress, goal })}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MEDAL_SIZE / 2,
  },
  lines: { flex: 1, gap: spacing.xs },
});

export default BadgeRow;
