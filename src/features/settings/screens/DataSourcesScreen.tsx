import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import MapIcon from 'lucide-react-native/icons/map';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import Banner from '@components/Banner';
import { selectCities } from '@features/cities';
import { selectInstalledPacks } from '@features/packs';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import ReadingPage from '../components/ReadingPage';
import TopicCard from '../components/TopicCard';

const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

const DataSourcesScreen = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'sources' });
  const language = useLanguage();
  // An outdated pack may hold data from a source that the server no longer names.
  const published = [
    ...useAppSelector(selectCities),
    ...Object.values(useAppSelector(selectInstalledPacks)),
  ];
  const credits = [...new Set(published.flatMap(city => city.credits))];
  const notices = new Set(
    published.flatMap(city => city.notice?.[language] ?? []),
  );
  const osmLicence = credits.some(credit => credit.includes('OpenStreetMap'))
    ? { label: t('credits.link'), url: OSM_LICENCE_URL }
    : undefined;

  return (
    <ReadingPage title={t('title')} lead={t('lead')}>
      {[...notices].map(notice => (
        <Banner key={notice} icon={Info} tone="warning" message={notice} />
      ))}
      <TopicCard
        icon={JapaneseYen}
        title={t('prices.title')}
        paragraphs={[t('prices.body')]}
      />
      <TopicCard
        icon={MapIcon}
        title={t('credits.title')}
        paragraphs={credits.length > 0 ? credits : [t('credits.none')]}
        link={osmLicence}
      />
      <TopicCard
        icon={CalendarDays}
        title={t('holidays.title')}
        paragraphs={[t('holidays.body')]}
      />
      <TopicCard
        icon={Type}
        title={t('software.title')}
        paragraphs={[t('software.body')]}
      />
    </ReadingPage>
  );
};

export default DataSourcesScreen;
