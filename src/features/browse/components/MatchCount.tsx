import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Text from '@components/Text';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useMatches } from '../hooks/useMatches';

const MatchCount = () => {
  const { t } = useTranslation(['browse', 'common']);
  const { data, rows } = useMatches();
  const isReady = data.status === 'ready';
  const count = isReady ? t('matches', { count: rows.length }) : undefined;
  useAnnouncement(useIsFocused() ? count : undefined);

  // Samples never mix with real places, so one speaks for every pin under this header.
  const isSample = isReady && data.index.restaurantAt(0).sample;
  return (
    <Text role="status" variant="caption" color="onPrimary">
      {isSample ? `${count} · ${t('samples')}` : (count ?? t('common:tagline'))}
    </Text>
  );
};

export default MatchCount;
