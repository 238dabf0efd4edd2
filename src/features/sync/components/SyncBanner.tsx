import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Banner from '@components/Banner';
import { useAppSelector } from '@hooks/useStore';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { selectSyncStatus } from '../syncStatus';

interface SyncBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows only while sync is held up. */
const SyncBanner = ({ style }: SyncBannerProps) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { phase } = useAppSelector(selectSyncStatus);
  const summary = useSyncSummary();

  if (phase === 'ended') {
    const action = {
      label: t('signInAgain'),
      onPress: () => navigation.navigate('SignIn'),
    };
    return <Banner {...summary} tone="warning" action={action} style={style} />;
  }
  const isHeldUp = phase === 'offline' || phase === 'retrying';
  return isHeldUp ? <Banner {...summary} style={style} /> : null;
};

export default SyncBanner;
