import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Chip from '@components/Chip';
import IconButton from '@components/IconButton';
import Text from '@components/Text';
import TightSpace from '@components/TightSpace';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useDayName } from '../hooks/useDayName';
import { daysOnOffer, shifted, STEP_MINUTES, type Moment } from '../moments';

const steps = {
  hourEarlier: { icon: ChevronsLeft, minutes: -60 },
  minutesEarlier: { icon: ChevronLeft, minutes: -STEP_MINUTES },
  minutesLater: { icon: ChevronRight, minutes: STEP_MINUTES },
  hourLater: { icon: ChevronsRight, minutes: 60 },
};

interface MomentPickerProps {
  moment: Moment;
  now: number;
  onChange: (moment: Moment) => void;
}

const MomentPicker = ({ moment, now, onChange }: MomentPickerProps) => {
  const { t } = useTranslation('filters');
  const dayName = useDayName();
  useAnnouncement(moment.time);

  const stepButton = (name: keyof typeof steps) => (
    <IconButton
      icon={steps[name].icon}
      label={t(`step.${name}`)}
      tone="outline"
      onPress={() => onChange(shifted(moment, steps[name].minutes, now))}
    />
  );

  return (
    <View style={styles.picker}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('day')} style={styles.line}>
          {daysOnOffer(now).map(date => (
            <Chip
              key={date}
              role="radio"
              aria-checked={date === moment.date}
              active={date === moment.date}
              label={dayName(date)}
              onPress={() => onChange(shifted({ ...moment, date }, 0, now))}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.line}>
        {stepButton('hourEarlier')}
        {stepButton('minutesEarlier')}
        <TightSpace style={styles.time}>
          <Text centered variant="title">
            {moment.time}
          </Text>
          <Text centered variant="tiny" color="quietText">
            {t('japanTime')}
          </Text>
        </TightSpace>
        {stepButton('minutesLater')}
        {stepButton('hourLater')}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, marginTop: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1, marginHorizontal: -spacing.sm },
});

export default MomentPicker;
