import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import PageScroll from '@components/PageScroll';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import Text from '@components/Text';
import { selectBadges } from '@features/sync';
import { usePagePadding } from '@hooks/usePagePadding';
import { useAppSelector } from '@hooks/useStore';
import BadgeList from '../components/BadgeList';
import StreakSummary from '../components/StreakSummary';

const BadgesScreen = ({ navigation }: StackProps<'Badges'>) => {
  const { t } = useTranslation('meals');
  const padding = usePagePadding();
  const badges = useAppSelector(selectBadges);
  return (
    <Screen>
      <PageScroll>
        <ScreenHeader title={t('badges.title')} onBack={navigation.goBack}>
          <StreakSummary />
        </ScreenHeader>
        <View style={[styles.content, padding]}>
          <BadgeList badges={badges} />
          <Text variant="caption" color="quietText">
            {t('badges.howStreaksWork')}
          </Text>
        </View>
      </PageScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default BadgesScreen;
