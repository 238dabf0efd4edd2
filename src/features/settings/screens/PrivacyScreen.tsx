import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import ReadingPage from '../components/ReadingPage';
import TopicCard from '../components/TopicCard';

const MAPBOX_POLICY_URL = 'https://www.mapbox.com/legal/privacy';

type Topic = 'position' | 'browsing' | 'account' | 'reports' | 'mapbox';

const PrivacyScreen = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const wordsOf = (topic: Topic) => ({
    title: t(`${topic}.title`),
    paragraphs: [t(`${topic}.body`)],
  });
  return (
    <ReadingPage title={t('title')} lead={t('lead')}>
      <TopicCard icon={LocateFixed} {...wordsOf('position')} />
      <TopicCard icon={Server} {...wordsOf('browsing')} />
      <TopicCard icon={UserRound} {...wordsOf('account')} />
      <TopicCard icon={Flag} {...wordsOf('reports')} />
      <TopicCard
        icon={MapIcon}
        link={{ label: t('mapbox.link'), url: MAPBOX_POLICY_URL }}
        {...wordsOf('mapbox')}
      />
    </ReadingPage>
  );
};

export default PrivacyScreen;
