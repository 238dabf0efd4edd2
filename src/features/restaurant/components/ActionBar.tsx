import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NamedPlace } from '@app/navigation/routes';
import { spacing, useTheme } from '@app/theme';
import PillButton from '@components/PillButton';
import { selectAccountUser } from '@features/account';
import { useAppSelector } from '@hooks/useStore';

interface ActionBarProps {
  named: NamedPlace;
  onDirections: () => void;
}

const ActionBar = ({ named, onDirections }: ActionBarProps) => {
  const { t } = useTranslation('restaurant');
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const user = useAppSelector(selectAccountUser);

  const logMeal = () =>
    user
      ? navigate('MealForm', named)
      : navigate('SignIn', { next: { name: 'MealForm', params: named } });

  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.line,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <View style={[styles.bar, surface]}>
      <PillButton
        label={t('logMeal')}
        tone="outline"
        onPress={logMeal}
        style={styles.logMeal}
      />
      <PillButton
        label={t('directions')}
        icon={Footprints}
        onPress={onDirections}
        style={styles.directions}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  logMeal: { flexGrow: 1 },
  directions: { flexGrow: 2 },
});

export default ActionBar;
