import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Loading from '@components/Loading';
import StateMessage from '@components/StateMessage';
import { refreshCities, selectCityListStatus } from '@features/cities';
import { selectIsOnline } from '@features/device';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';

/** Shown until the server has said, once, what there is to download. */
const CityListPending = () => {
  const { t } = useTranslation('packs');
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(selectCityListStatus);

  if (!isOnline) {
    return (
      <StateMessage
        icon={WifiOff}
        title={t('listOffline.title')}
        body={t('listOffline.body')}
      />
    );
  }
  if (status === 'loading') {
    return <Loading label={t('listLoading')} />;
  }
  return (
    <StateMessage
      icon={CloudOff}
      title={t('listFailed.title')}
      body={t('listFailed.body')}
      action={{
        label: t('actions.retry'),
        onPress: () => dispatch(refreshCities()),
      }}
    />
  );
};

export default CityListPending;
