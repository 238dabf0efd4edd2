import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { TabProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import CardSlice from '@components/CardSlice';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import SectionTitle from '@components/SectionTitle';
import { formatSize, selectBytesUsed, selectPacksIn } from '@features/packs';
import { AccountSection } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import LinkRow from '../components/LinkRow';
import PreferencesCard from '../components/PreferencesCard';

const SettingsScreen = ({ navigation }: TabProps<'Settings'>) => {
  const { t } = useTranslation('settings');
  const count = useAppSelector(state => selectPacksIn(state, 'kept').length);
  const bytes = useAppSelector(state => selectBytesUsed(state, 'kept'));
  const downloads = t('offline.summary', { count, size: formatSize(bytes) });

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionTitle>{t('offline.section')}</SectionTitle>
        <CardSlice first last>
          <LinkRow
            icon={CloudDownload}
            title={t('offline.title')}
            summary={count > 0 ? downloads : t('offline.none')}
            onPress={() => navigation.navigate('OfflineCities')}
          />
        </CardSlice>

        <SectionTitle>{t('preferences')}</SectionTitle>
        <PreferencesCard />

        <AccountSection />

        <SectionTitle>{t('about')}</SectionTitle>
        <CardSlice first last={false}>
          <LinkRow
            icon={BookOpen}
            title={t('sources.title')}
            summary={t('sources.summary')}
            onPress={() => navigation.navigate('DataSources')}
          />
        </CardSlice>
        <CardSlice first={false} last>
          <LinkRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            summary={t('privacy.position.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </CardSlice>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});

export default SettingsScreen;
