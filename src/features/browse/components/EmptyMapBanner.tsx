import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import Banner from '@components/Banner';
import { useEmptyReason } from '../hooks/useEmptyReason';
import { useMatches } from '../hooks/useMatches';

/** The list's loading and empty states, made small enough to sit over the map. */
const EmptyMapBanner = () => {
  const { t } = useTranslation('browse');
  const { data } = useMatches();
  const reason = useEmptyReason();
  if (data.status === 'loading') {
    return <Banner icon={Hourglass} message={t('loading')} />;
  }
  return (
    reason && (
      <Banner
        icon={reason.icon}
        title={reason.body && reason.title}
        message={reason.body ?? reason.title}
        action={reason.action}
      />
    )
  );
};

export default EmptyMapBanner;
