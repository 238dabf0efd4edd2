import type { PlainDate } from '@cheap-eats/domain';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, useTheme } from '@app/theme';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import { selectToday } from '@features/device';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatDate } from '@utils/format';

interface CalendarDayProps {
  date: PlainDate;
  isInMonth: boolean;
  isChosen: boolean;
  onPress: () => void;
}

const CalendarDay = ({
  date,
  isInMonth,
  isChosen,
  onPress,
}: CalendarDayProps) => {
  const { colors } = useTheme();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const isLikely = isInMonth && date <= today;
  const unchosenColor = isLikely ? 'text' : 'quietText';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={formatDate(date, 'full', language)}
      onPress={onPress}
      style={[
        styles.day,
        date === today && { backgroundColor: colors.primaryTint },
        isChosen && { backgroundColor: colors.primaryFill },
      ]}
    >
      <Text
        variant={isLikely ? 'label' : 'caption'}
        color={isChosen ? 'onPrimary' : unchosenColor}
      >
        {Number(date.slice(-2))}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.field,
  },
});

export default CalendarDay;
