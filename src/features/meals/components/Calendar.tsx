import type { PlainDate } from '@cheap-eats/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import IconButton from '@components/IconButton';
import Text from '@components/Text';
import TightSpace from '@components/TightSpace';
import { useLanguage } from '@hooks/useLanguage';
import { formatDate } from '@utils/format';
import { firstOfMonth, monthAfter, monthBefore, weeksOf } from '../calendar';
import CalendarDay from './CalendarDay';

interface CalendarProps {
  value: PlainDate;
  onChange: (date: PlainDate) => void;
}

/** The system's date pickers mark today in the phone's zone, and a log counts days in Japan. */
const Calendar = ({ value, onChange }: CalendarProps) => {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const [month, setMonth] = useState(firstOfMonth(value));
  const weeks = weeksOf(month);

  return (
    <TightSpace style={styles.calendar}>
      <View style={styles.line}>
        <IconButton
          icon={ChevronLeft}
          tone="link"
          label={t('form.previousMonth')}
          onPress={() => setMonth(monthBefore)}
        />
        <Text centered role="heading" variant="bodyStrong" style={styles.cell}>
          {formatDate(month, 'month', language)}
        </Text>
        <IconButton
          icon={ChevronRight}
          tone="link"
          label={t('form.nextMonth')}
          onPress={() => setMonth(monthAfter)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            centered
            variant="tiny"
            color="quietText"
            style={styles.cell}
          >
            {formatDate(date, 'weekdayInitial', language)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.line}>
          {week.map(date => (
            <CalendarDay
              key={date}
              date={date}
              isInMonth={firstOfMonth(date) === month}
              isChosen={date === value}
              onPress={() => onChange(date)}
            />
          ))}
        </View>
      ))}
    </TightSpace>
  );
};

const styles = StyleSheet.create({
  // Reaches into the sheet's padding, so that seven 44-point days fit a small phone.
  calendar: { gap: spacing.xs, marginHorizontal: -spacing.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});

export default Calendar;
