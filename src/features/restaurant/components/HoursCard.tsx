import type { Restaurant } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import Text from '@components/Text';
import { selectToday } from '@features/device';
import { useOpening, useWalk } from '@features/places';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { hoursTable } from '../hoursTable';
import ClosureLine from './ClosureLine';
import HoursRow from './HoursRow';

interface HoursCardProps {
  restaurant: Restaurant;
}

const HoursCard = ({ restaurant }: HoursCardProps) => {
  const { t } = useTranslation(['restaurant', 'places']);
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const { state, label, color, cautions } = useOpening(
    restaurant,
    useWalk(restaurant),
  );
  const { hours, holidayHours, holidayEveHours, closures, hoursNote } =
    restaurant;

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" color={color}>
        {state.kind === 'open' && state.lastOrder
          ? t('hours.lastOrder', { state: label, time: state.lastOrder.time })
          : label}
      </Text>
      {cautions.map(caution => (
        <Text key={caution} variant="captionStrong" color="warning">
          {caution}
        </Text>
      ))}
      {hours.length > 0 && (
        <View>
          {hoursTable(restaurant, today).map(({ day, isToday, spans }) => {
            const weekday = t(`places:weekday.day${day}`);
            return (
              <HoursRow
                key={day}
                label={isToday ? t('hours.today', { weekday }) : weekday}
                spans={spans}
                highlighted={isToday}
              />
            );
          })}
          {holidayHours && (
            <HoursRow label={t('hours.holidays')} spans={holidayHours} />
          )}
          {holidayEveHours && (
            <HoursRow label={t('hours.holidayEves')} spans={holidayEveHours} />
          )}
        </View>
      )}
      {closures?.map((closure, position) => (
        <ClosureLine key={position} closure={closure} />
      ))}
      {hoursNote && (
        <Text variant="caption" color="warning">
          {hoursNote[language]}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

export default HoursCard;
