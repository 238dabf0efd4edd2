import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import Loading from '@components/Loading';
import Screen from '@components/Screen';
import StateMessage from '@components/StateMessage';
import {
  selectIsFirstPull,
  selectSaves,
  SyncBanner,
  useRefreshControl,
} from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import SavedHeader from '../components/SavedHeader';
import SavedList from '../components/SavedList';

const SavedScreen = ({ navigation }: TabProps<'Saved'>) => {
  const { t } = useTranslation('saved');
  const count = useAppSelector(state => selectSaves(state).size);
  const isFirstPull = useAppSelector(selectIsFirstPull);
  const refreshControl = useRefreshControl();

  const withoutSaves = isFirstPull ? (
    <Loading label={t('loading')} />
  ) : (
    <StateMessage
      icon={Heart}
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('List'),
      }}
      refreshControl={refreshControl}
    />
  );

  return (
    <Screen>
      <SavedHeader count={count} />
      <SyncBanner style={styles.banner} />
      {count > 0 ? <SavedList /> : withoutSaves}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});

export default SavedScreen;
