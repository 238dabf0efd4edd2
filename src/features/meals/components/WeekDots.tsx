import { addDays } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import Text from '@components/Text';
import { selectToday } from '@features/device';
import { selectMeals } from '@features/sync';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatDate } from '@utils/format';
import { weekFrom } from '../calendar';

/** The last seven days, filled where a meal was logged. */
const WeekDots = () => {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const { colors } = useTheme();
  const meals = useAppSelector(selectMeals);
  const week = weekFrom(addDays(useAppSelector(selectToday), -6));
  const logged = week.filter(date =>
    meals.some(meal => meal.eatenOn === date && !meal.refusal),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('streak.week', { days: logged.length })}
      style={styles.week}
    >
      {week.map(date => {
        const isLogged = logged.includes(date);
        return (
          <View
            key={date}
            style={[
              styles.dot,
              { borderColor: colors.translucentLine },
              isLogged && { backgroundColor: colors.onPrimary },
            ]}
          >
            <Text
              variant="captionStrong"
              color={isLogged ? 'primaryFill' : 'onPrimary'}
            >
              {formatDate(date, 'weekdayInitial', language)}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  dot: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});

export default WeekDots;
