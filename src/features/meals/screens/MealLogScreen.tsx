import Award from 'lucide-react-native/icons/award';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import PillButton from '@components/PillButton';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import StateMessage from '@components/StateMessage';
import { selectAccountUser } from '@features/account';
import { RefreshButton, selectMeals, SyncBanner } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import EmptyLog from '../components/EmptyLog';
import MealList from '../components/MealList';
import StreakSummary from '../components/StreakSummary';

const MealLogScreen = ({ navigation }: TabProps<'Meals'>) => {
  const { t } = useTranslation('meals');
  const user = useAppSelector(selectAccountUser);
  const hasMeals = useAppSelector(state => selectMeals(state).length > 0);
  const addMeal = () => navigation.navigate('MealPlacePicker');

  if (!user) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} />
        <StateMessage
          icon={NotebookPen}
          title={t('signedOut.title')}
          body={t('signedOut.body')}
          action={{
            label: t('signedOut.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </Screen>
    );
  }

  const badgesButton = (
    <PillButton
      small
      tone="translucent"
      icon={Award}
      label={t('badges.open')}
      onPress={() => navigation.navigate('Badges')}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('title')} trailing={badgesButton}>
        <StreakSummary trailing={<RefreshButton />} />
      </ScreenHeader>

      <SyncBanner style={styles.banner} />
      {hasMeals ? <MealList onAdd={addMeal} /> : <EmptyLog onAdd={addMeal} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});

export default MealLogScreen;
