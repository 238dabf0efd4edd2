import type { PlainDate } from '@cheap-eats/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import FieldError from '@components/FieldError';
import Icon from '@components/Icon';
import Sheet from '@components/Sheet';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import { useFaultMessage } from '@hooks/useFaultMessage';
import { useLanguage } from '@hooks/useLanguage';
import { formatDate } from '@utils/format';
import Calendar from './Calendar';

interface DateFieldProps {
  value: PlainDate;
  fault: string | undefined;
  onChange: (date: PlainDate) => void;
}

const DateField = ({ value, fault, onChange }: DateFieldProps) => {
  const { t } = useTranslation('meals');
  const { colors } = useTheme();
  const [isChoosing, setChoosing] = useState(false);
  const error = useFaultMessage(fault);
  const date = formatDate(value, 'full', useLanguage());
  const surface = {
    backgroundColor: colors.card,
    borderColor: error ? colors.primary : colors.controlLine,
  };

  function openCalendar() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function choose(chosen: PlainDate) {
    onChange(chosen);
    setChoosing(false);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="quietText">
        {t('form.date')}
      </Text>
      <Touchable
        aria-label={t('form.dateButton', { date })}
        onPress={openCalendar}
        style={[styles.button, surface]}
      >
        <Text style={styles.date}>{date}</Text>
        <Icon glyph={CalendarDays} color="primary" />
      </Touchable>
      <FieldError message={error} />
      {isChoosing && (
        <Sheet title={t('form.date')} onClose={() => setChoosing(false)}>
          <Calendar value={value} onChange={choose} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  date: { flex: 1 },
});

export default DateField;
