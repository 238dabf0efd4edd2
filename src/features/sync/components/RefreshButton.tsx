import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import IconButton from '@components/IconButton';
import { selectIsSignedIn } from '@features/account';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { refreshRequested, selectIsRefreshing } from '../sender/senderSlice';

/** Pull to refresh without the gesture. Place it on a header. */
const RefreshButton = () => {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isRefreshing = useAppSelector(selectIsRefreshing);
  if (!isSignedIn) {
    return null;
  }
  return (
    <IconButton
      icon={RefreshCw}
      label={t('refresh')}
      tone="translucent"
      aria-busy={isRefreshing}
      disabled={isRefreshing}
      onPress={() => dispatch(refreshRequested())}
    />
  );
};

export default RefreshButton;
