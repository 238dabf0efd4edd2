import { useTranslation } from 'react-i18next';
import SectionTitle from '@components/SectionTitle';
import { selectSaves } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import PlaceChoice from './PlaceChoice';

const SHOWN = 3;

const SavedChoices = () => {
  const { t } = useTranslation('meals');
  const latest = [...useAppSelector(selectSaves).values()]
    .sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt))
    .slice(0, SHOWN);
  if (latest.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('picker.saved')}</SectionTitle>
      {latest.map((save, index) => (
        <PlaceChoice
          key={save.restaurantId}
          restaurantId={save.restaurantId}
          place={save}
          first={index === 0}
          last={index === latest.length - 1}
        />
      ))}
    </>
  );
};

export default SavedChoices;
